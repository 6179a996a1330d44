import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

import { createPermission } from "./permissions";

function Viewfinder({ ref, mode, isTorchOn, isMuted, onReady, style }) {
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

	// iOS calls onCameraReady once per view, so the key makes it follow each change of mode.
	return (
		<CameraView
			key={mode}
			ref={cameraView}
			mode={mode === "video" ? "video" : "picture"}
			enableTorch={isTorchOn}
			mute={isMuted}
			videoQuality="720p"
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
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
