import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../context/ServicesContext";

/** `openCamera` asks for permission if needed. `status` is "closed", "open" or "denied". */
export function useCameraLauncher() {
	const { camera } = useAdapters();
	const [status, setStatus] = useState("closed");

	// The user may return from the system settings with a different answer.
	useEffect(() => {
		if (status !== "denied") return undefined;
		const subscription = AppState.addEventListener("change", async (appState) => {
			if (appState === "active" && (await camera.getPermission()) === "granted") {
				setStatus("closed");
			}
		});
		return () => subscription.remove();
	}, [camera, status]);

	async function openCamera() {
		const permission = await camera.requestPermission().catch(() => "denied");
		setStatus(permission === "granted" ? "open" : "denied");
	}

	return { status, openCamera, closeCamera: () => setStatus("closed") };
}
