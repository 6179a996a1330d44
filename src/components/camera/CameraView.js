import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { MAX_VIDEO_SECONDS } from "../../domain/media";
import { useViewfinder } from "../../hooks/media/useViewfinder";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../layout/Row";
import { CameraModeSwitch } from "./CameraModeSwitch";
import { ShutterButton } from "./ShutterButton";

function getCaption({ mode, status, remainingSeconds }) {
	if (status === "recording") return `${remainingSeconds} s left`;
	return mode === "video" ? `Up to ${MAX_VIDEO_SECONDS} seconds` : "Camera";
}

function CameraMessage({ icon, message, children }) {
	const { colors } = useAppearance();
	return (
		<Row role="alert" style={[styles.message, { backgroundColor: colors.mediaScrim }]}>
			<Icon name={icon} color="onMedia" />
			<AppText variant="secondaryStrong" color="onMedia" style={styles.fill}>
				{message}
			</AppText>
			{children}
		</Row>
	);
}

export function CameraView({ capture, onClose }) {
	const { colors } = useAppearance();
	const { camera, linking } = useAdapters();
	const { top, bottom } = useSafeAreaInsets();
	const viewfinderRef = useRef(null);
	const viewfinder = useViewfinder(viewfinderRef, capture);
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [addedCount, setAddedCount] = useState(0);
	const { mode, status, isMuted } = viewfinder;
	const isRecording = status === "recording";
	const isCapturing = isRecording || status === "shooting";

	async function captureMedia() {
		if (!(await viewfinder.captureMedia())) return;
		if (capture.isSinglePhoto) onClose();
		else setAddedCount((count) => count + 1);
	}

	return (
		<View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
			<StatusBar style="light" />
			<Row isSpread style={styles.topBar}>
				<IconButton
					icon="close"
					label="Close camera"
					color="onMedia"
					isDisabled={isCapturing}
					onPress={onClose}
				/>
				<View style={[styles.caption, isRecording && { backgroundColor: colors.destructive }]}>
					<AppText variant="rowTitle" color="onMedia" style={styles.digits}>
						{getCaption(viewfinder)}
					</AppText>
				</View>
				<IconButton
					icon={isTorchOn ? "flashlight" : "flashlight-outline"}
					label={isTorchOn ? "Turn torch off" : "Turn torch on"}
					color={isTorchOn ? "ink" : "onMedia"}
					style={isTorchOn && { backgroundColor: colors.onMedia }}
					onPress={() => setIsTorchOn(!isTorchOn)}
				/>
			</Row>
			<View style={styles.frame}>
				{/* The key restarts the camera for each mode, so that it reports when it is ready. */}
				<camera.Viewfinder
					key={mode}
					ref={viewfinderRef}
					mode={mode}
					isTorchOn={isTorchOn}
					isMuted={isMuted}
					onReady={viewfinder.markReady}
					style={StyleSheet.absoluteFill}
				/>
				{capture.errorMessage && (
					<CameraMessage icon="alert-circle" message={capture.errorMessage} />
				)}
				{mode === "video" && isMuted && !isRecording && (
					<CameraMessage icon="mic-off" message="The microphone is off, so videos have no sound.">
						<IconButton
							icon="settings-outline"
							label="Open settings"
							color="onMedia"
							onPress={() => linking.openSettings()}
						/>
					</CameraMessage>
				)}
			</View>
			<View style={styles.controls}>
				{!capture.isSinglePhoto && (
					<CameraModeSwitch mode={mode} isDisabled={isCapturing} onChange={viewfinder.selectMode} />
				)}
				<Row gap="md">
					<AppText aria-live="polite" variant="rowTitle" color="onMedia" style={styles.fill}>
						{addedCount > 0 ? `${addedCount} added` : ""}
					</AppText>
					<ShutterButton
						mode={mode}
						isRecording={isRecording}
						isDisabled={status === "starting" || status === "shooting"}
						onPress={isRecording ? viewfinder.stopRecording : captureMedia}
					/>
					<View style={styles.end}>
						{addedCount > 0 && (
							<Button label="Done" isCompact isDisabled={isCapturing} onPress={onClose} />
						)}
					</View>
				</Row>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	topBar: { padding: spacing.sm },
	caption: {
		flexShrink: 1,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.xs,
		borderRadius: radii.pill,
	},
	digits: { fontVariant: ["tabular-nums"] },
	frame: {
		flex: 1,
		justifyContent: "flex-end",
		gap: spacing.sm,
		padding: spacing.md,
		borderRadius: radii.card,
		overflow: "hidden",
	},
	message: {
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.sm,
		borderRadius: radii.input,
	},
	controls: { gap: spacing.lg, padding: spacing.lg },
	end: { flex: 1, alignItems: "flex-end" },
});
