import { useState } from "react";

import { showErrorToast } from "../../utils/toasts";
import { useLocation } from "./useLocation";

const LOCATE_TIMEOUT_MS = 10000;

function rejectAfterTimeout(promise) {
	return new Promise((resolve, reject) => {
		const error = new Error(`No GPS fix within ${LOCATE_TIMEOUT_MS} ms`);
		const timer = setTimeout(() => reject(error), LOCATE_TIMEOUT_MS);
		promise.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}

/**
 * For a control that needs the position. `locate` asks for permission, then calls `onLocate`.
 * `onFailure(message)` replaces the error toast, for a control that shows the message itself.
 */
export function useLocateAction(onLocate, onFailure = showErrorToast) {
	const { position, requestPermission, getCurrentPosition } = useLocation();
	const [status, setStatus] = useState("idle");

	async function locate() {
		if (!position && (await requestPermission()) !== "granted") {
			setStatus("denied");
			return;
		}
		setStatus("locating");
		const fix = position ?? (await rejectAfterTimeout(getCurrentPosition()).catch(() => null));
		setStatus("idle");
		if (fix) onLocate({ lat: fix.lat, lng: fix.lng });
		else onFailure("No GPS signal. Check that location is on, and try again outdoors.");
	}

	return {
		locate,
		isLocating: status === "locating",
		isDenied: status === "denied",
		dismissDenial: () => setStatus("idle"),
	};
}
