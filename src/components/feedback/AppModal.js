import { useEffect, useState } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ModalToastHost } from "./ToastHost";

/**
 * The base of sheets and full-screen modals, shown while mounted. `children` draw the background.
 * Android's Back button and VoiceOver's escape gesture call `onClose`.
 */
export function AppModal({ label, onClose, style, children }) {
	const isMotionReduced = useReducedMotion();
	const [isShown, setIsShown] = useState(false);
	// iOS drops a share sheet, picker or modal that is presented during a dismissal's animation.
	const isAnimated = !isMotionReduced && !(Platform.OS === "ios" && isShown);

	useEffect(() => Keyboard.dismiss(), []);

	return (
		<Modal
			// On iOS an opaque modal detaches the screen beneath it, which breaks its drag gestures.
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			animationType={isAnimated ? "fade" : "none"}
			onShow={() => setIsShown(true)}
			onRequestClose={onClose}
		>
			<View onAccessibilityEscape={onClose} style={[styles.fill, style]}>
				{children}
			</View>
			<ModalToastHost />
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
