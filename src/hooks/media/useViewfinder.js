import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../context/ServicesContext";
import { MAX_VIDEO_SECONDS } from "../../domain/media";

const COUNTDOWN_INTERVAL_MS = 250;
const NOT_READY_STATUSES = ["starting", "failed"];

/**
 * Operates the viewfinder in `viewfinderRef` and hands its shots to `capture` (`useMediaCapture`).
 * `status` is "starting", "failed", "ready", "shooting" or "recording".
 */
export function useViewfinder(viewfinderRef, capture) {
	const { camera, haptics } = useAdapters();
	const [mode, setMode] = useState("photo");
	const [status, setStatus] = useState("starting");
	const [isMuted, setIsMuted] = useState(true);
	const [remainingSeconds, setRemainingSeconds] = useState(MAX_VIDEO_SECONDS);

	useEffect(() => {
		if (status !== "recording") return undefined;
		const endTime = Date.now() + MAX_VIDEO_SECONDS * 1000;
		const timer = setInterval(
			() => setRemainingSeconds(Math.max(Math.ceil((endTime - Date.now()) / 1000), 0)),
			COUNTDOWN_INTERVAL_MS,
		);
		return () => clearInterval(timer);
	}, [status]);

	// The system takes the camera from an app in the background, which can spoil an open recording.
	useEffect(() => {
		if (status !== "recording") return undefined;
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState !== "active") viewfinderRef.current.stopRecording();
		});
		return () => subscription.remove();
	}, [status, viewfinderRef]);

	async function selectMode(nextMode) {
		if (nextMode === mode) return;
		if (nextMode === "video") {
			setIsMuted((await camera.requestMicrophonePermission()) !== "granted");
		}
		setStatus("starting");
		setMode(nextMode);
	}

	/** Takes a photo or starts a recording, and resolves with whether it was added. */
	async function captureMedia() {
		const isVideo = mode === "video";
		haptics.notifySelection();
		setRemainingSeconds(MAX_VIDEO_SECONDS);
		setStatus(isVideo ? "recording" : "shooting");
		const assetPromise = isVideo
			? viewfinderRef.current.recordVideo({ maxDurationSeconds: MAX_VIDEO_SECONDS })
			: viewfinderRef.current.takePhoto();
		// The shutter is free again while the previous shot is still being resized and stored.
		const addedCount = await capture.addFromCamera(
			mode,
			assetPromise.finally(() => setStatus("ready")),
		);
		return addedCount > 0;
	}

	return {
		mode,
		status,
		isRunning: !NOT_READY_STATUSES.includes(status),
		isMuted,
		remainingSeconds,
		selectMode,
		captureMedia,
		markReady: () =>
			setStatus((current) => (NOT_READY_STATUSES.includes(current) ? "ready" : current)),
		markFailed: () => setStatus((current) => (current === "starting" ? "failed" : current)),
		stopRecording: () => viewfinderRef.current.stopRecording(),
	};
}
