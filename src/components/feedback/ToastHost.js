import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { useAppearance } from "../../context/AppearanceContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

const NO_ANIMATION = { type: "timing", duration: 0 };

/** Lies over the header, since below it a toast about one vehicle would cover the next one's plate. */
function ToastCard({ tone, icon, message, isVisible }) {
	const { colors } = useAppearance();
	useAnnouncement(isVisible && message);

	const surface = {
		backgroundColor: colors.tones[tone].fill,
		borderColor: colors.tones[tone].outline,
		boxShadow: colors.raisedShadow,
	};
	return (
		<View aria-hidden={!isVisible} style={[styles.toast, surface]}>
			<Icon name={icon} tone={tone} />
			<AppText variant="rowTitle" style={styles.text}>
				{message}
			</AppText>
		</View>
	);
}

const TOAST_CONFIG = {
	success: ({ text1, isVisible }) => (
		<ToastCard tone="success" icon="checkmark-circle" message={text1} isVisible={isVisible} />
	),
	error: ({ text1, isVisible }) => (
		<ToastCard tone="error" icon="alert-circle" message={text1} isVisible={isVisible} />
	),
};

/** Toasts appear in the host that was mounted last. */
export function ToastHost(props) {
	const { top } = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();
	return (
		<Toast
			config={TOAST_CONFIG}
			topOffset={top + spacing.xs}
			animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
			{...props}
		/>
	);
}

/** Shows toasts above a modal. When it unmounts, its visible toast moves to the host beneath. */
export function ModalToastHost() {
	const visibleToastRef = useRef(null);

	function setVisibleToast(toast) {
		visibleToastRef.current = toast;
	}

	useEffect(
		() => () => {
			if (visibleToastRef.current) Toast.show(visibleToastRef.current);
		},
		[],
	);

	return <ToastHost onShow={setVisibleToast} onHide={() => setVisibleToast(null)} />;
}

const styles = StyleSheet.create({
	toast: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		alignSelf: "stretch",
		marginHorizontal: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		borderRadius: radii.button,
		borderWidth: 1,
		// The header's buttons stay usable beneath it.
		pointerEvents: "none",
	},
	text: { flexShrink: 1 },
});
