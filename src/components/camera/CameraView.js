import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { MAX_VIDEO_SECONDS } from "../../domain/media";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../layout/Row";
import { CameraModeSwitch } from "./CameraModeSwitch";
import { ShutterButton } from "./ShutterButton";

const START_FAILURE_MESSAGE =
	"The camera couldn't start. Close it and try again, or add photos from the gallery.";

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

/** `viewfinder` comes from `useViewfinder(viewfinderRef, capture)`. */
export function CameraView({ viewfinder, viewfinderRef, capture, onClose }) {
	const { colors } = useAppearance();
	const { camera, linking } = useAdapters();
	const { top, bottom } = useSafeAreaInsets();
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [addedCount, setAddedCount] = useState(0);
	const { mode, status, isRunning, isMuted } = viewfinder;
	const isRecording = status === "recording";
	const isCapturing = isRecording || status === "shooting";
	const addedText = addedCount > 0 ? `${addedCount} added` : "";
	const errorMessage = status === "failed" ? START_FAILURE_MESSAGE : capture.errorMessage;
	useAnnouncement(addedText);
	useAnnouncement(status === "failed" && START_FAILURE_MESSAGE);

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
				<camera.Viewfinder
					ref={viewfinderRef}
					mode={mode}
					// iOS applies the torch when the prop changes, and only a running camera keeps it on.
					isTorchOn={isTorchOn && isRunning}
					isMuted={isMuted}
					onReady={viewfinder.markReady}
					onError={viewfinder.markFailed}
					style={StyleSheet.absoluteFill}
				/>
				{errorMessage && <CameraMessage icon="alert-circle" message={errorMessage} />}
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
					<AppText variant="rowTitle" color="onMedia" style={styles.fill}>
						{addedText}
					</AppText>
					<ShutterButton
						mode={mode}
						isRecording={isRecording}
						isDisabled={!isRunning || status === "shooting"}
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
