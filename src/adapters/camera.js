import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";

import { createPermission } from "./permissions";

// A 30 s video is then about 15 MB, which a weak mobile connection can still upload.
const VIDEO_BITS_PER_SECOND = 4_000_000;

function Viewfinder({ ref, mode, isTorchOn, isMuted, onReady, onError, style }) {
	const cameraView = useRef(null);

	useImperativeHandle(ref, () => ({
		async takePhoto() {
			const { uri, width, height } = await cameraView.current.takePictureAsync({ quality: 0.9 });
			return { uri, width, height };
		},
		async recordVideo({ maxDurationSeconds }) {
			// iOS defaults to HEVC, which some Android phones cannot play.
			const options = { maxDuration: maxDurationSeconds, codec: "avc1" };
			const { uri } = await cameraView.current.recordAsync(options);
			return { uri, mimeType: uri.endsWith(".mov") ? "video/quicktime" : "video/mp4" };
		},
		stopRecording: () => cameraView.current?.stopRecording(),
	}));

	// iOS calls onCameraReady once per view, so each mode needs a new view. Android calls it for each
	// mode, and destroying the old view there can unbind the camera from its replacement.
	return (
		<CameraView
			key={Platform.OS === "ios" ? mode : undefined}
			ref={cameraView}
			mode={mode === "video" ? "video" : "picture"}
			enableTorch={isTorchOn}
			mute={isMuted}
			videoQuality="720p"
			videoBitrate={VIDEO_BITS_PER_SECOND}
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
			onMountError={onError}
			style={style}
		/>
	);
}

const microphonePermission = createPermission(
	Camera.getMicrophonePermissionsAsync,
	Camera.requestMicrophonePermissionsAsync,
);

export const camera = {
	...createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
	requestMicrophonePermission: microphonePermission.requestPermission,
	Viewfinder,
};
