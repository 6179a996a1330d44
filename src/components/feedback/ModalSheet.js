import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Row } from "../layout/Row";
import { AppModal } from "./AppModal";

/** A modal panel at the bottom of the screen, within reach of a thumb. Shown while mounted. */
export function ModalSheet({ title, onClose, children }) {
	const { colors } = useAppearance();
	const insets = useSafeAreaInsets();

	return (
		<AppModal label={title} onClose={onClose} style={{ backgroundColor: colors.backdrop }}>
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
		</AppModal>
	);
}

const styles = StyleSheet.create({
	dismissArea: { flexGrow: 1 },
	sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
	header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
	title: { flex: 1 },
	content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
