import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../context/ServicesContext";

/** Asks for the camera if needed. Returns "requesting", "granted" or "denied". */
export function useCameraPermission() {
	const { camera } = useAdapters();
	const [status, setStatus] = useState("requesting");

	useEffect(() => {
		const applyPermission = (permission) =>
			setStatus(permission === "granted" ? "granted" : "denied");
		camera.requestPermission().then(applyPermission, () => setStatus("denied"));
		// The user may return from the system settings with a different answer.
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") camera.getPermission().then(applyPermission);
		});
		return () => subscription.remove();
	}, [camera]);

	return status;
}
