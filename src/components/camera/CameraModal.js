import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { useCameraPermission } from "../../hooks/media/useCameraPermission";
import { Button } from "../Button";
import { EmptyState } from "../feedback/EmptyState";
import { CameraView } from "./CameraView";

function CameraDenied({ capture, onClose }) {
	const { colors } = useAppearance();
	const { linking } = useAdapters();
	const { top, bottom } = useSafeAreaInsets();

	async function pickFromGallery() {
		// iOS cannot present the gallery while this modal is being dismissed.
		await capture.addFromGallery();
		onClose();
	}

	return (
		<ScrollView
			style={{ backgroundColor: colors.background }}
			contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
		>
			<EmptyState
				icon="camera-outline"
				tone="warning"
				title="The camera is off"
				message="Kerbline isn't allowed to use this phone's camera. You can still add photos from the gallery."
			>
				<Button
					label="Choose from gallery"
					icon="images-outline"
					isLoading={capture.pendingCount > 0}
					onPress={pickFromGallery}
				/>
				<Button label="Open settings" variant="secondary" onPress={() => linking.openSettings()} />
				<Button label="Not now" variant="text" onPress={onClose} />
			</EmptyState>
		</ScrollView>
	);
}

/** The full-screen camera, shown while mounted. `capture` comes from `useMediaCapture`. */
export function CameraModal({ capture, onClose }) {
	const { colors } = useAppearance();
	const permission = useCameraPermission();
	const isMotionReduced = useReducedMotion();
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			aria-label="Camera view"
			animationType={isMotionReduced ? "none" : "fade"}
			onRequestClose={onClose}
		>
			<View style={[styles.fill, { backgroundColor: colors.mediaBackground }]}>
				{permission === "granted" && <CameraView capture={capture} onClose={onClose} />}
				{permission === "denied" && <CameraDenied capture={capture} onClose={onClose} />}
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flexGrow: 1 },
});
