import { useEffect } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Row } from "../layout/Row";

/** A modal panel at the bottom of the screen, within reach of a thumb. Shown while mounted. */
export function ModalSheet({ title, onClose, children }) {
	const { colors } = useAppearance();
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();

	// Sheets hold no text fields, and the screen's keyboard would cover their buttons.
	useEffect(() => Keyboard.dismiss(), []);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			animationType={isMotionReduced ? "none" : "fade"}
			onRequestClose={onClose}
		>
			<View
				onAccessibilityEscape={onClose}
				style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
			>
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={onClose}
					style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
				/>
				<View style={[styles.sheet, { backgroundColor: colors.card }]}>
					<Row style={styles.header}>
						<AppText role="heading" variant="heading" style={styles.title}>
							{title}
						</AppText>
						<IconButton icon="close" label="Dismiss" color="textSecondary" onPress={onClose} />
					</Row>
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
					>
						{children}
					</ScrollView>
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1 },
	dismissArea: { flexGrow: 1 },
	sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
	header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
	title: { flex: 1 },
	content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
