import { useEffect, useState } from "react";

import { useLocation } from "./useLocation";

const SLOW_FIX_TIMEOUT_MS = 10000;

/**
 * Takes one GPS position, asking for permission if the user has not been asked yet.
 * `status` is "locating", "fixed", "denied" or "slow". A slow fix can still arrive.
 */
export function useGpsFix() {
	const { permission, requestPermission, getCurrentPosition } = useLocation();
	const [attemptCount, setAttemptCount] = useState(1);
	const [fix, setFix] = useState({ status: "locating", position: null });

	useEffect(() => {
		if (permission === "undetermined") requestPermission();
	}, [permission, requestPermission]);

	useEffect(() => {
		if (permission !== "granted") return undefined;
		let isCurrent = true;
		const markSlow = () => isCurrent && setFix({ status: "slow", position: null });
		const timer = setTimeout(markSlow, SLOW_FIX_TIMEOUT_MS);
		getCurrentPosition().then(({ lat, lng }) => {
			clearTimeout(timer);
			if (isCurrent) setFix({ status: "fixed", position: { lat, lng } });
		}, markSlow);
		return () => {
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [permission, getCurrentPosition, attemptCount]);

	function retry() {
		setFix({ status: "locating", position: null });
		setAttemptCount(attemptCount + 1);
	}

	return permission === "denied" ? { status: "denied", position: null, retry } : { ...fix, retry };
}
