import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	requestForegroundPermissionsAsync,
	watchPositionAsync,
} from "expo-location";

import { createPermission } from "./permissions";

const WATCH_OPTIONS = {
	accuracy: Accuracy.High,
	distanceInterval: 15,
	// The watch restarts on each return to the foreground, so Android's dialog would repeat.
	mayShowUserSettingsDialog: false,
};

function toPosition({ coords }) {
	return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

export const location = {
	...createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

	async getCurrentPosition() {
		return toPosition(await getCurrentPositionAsync({ accuracy: Accuracy.High }));
	},

	/** With location services switched off, `listener` is never called. */
	watchPosition(listener) {
		let isActive = true;
		const subscription = watchPositionAsync(WATCH_OPTIONS, (fix) => {
			if (isActive) listener(toPosition(fix));
		}).catch(() => null);
		return () => {
			isActive = false;
			subscription.then((startedSubscription) => startedSubscription?.remove());
		};
	},
};
