/**
 * Wraps an Expo permission's functions so that they return "granted", "denied" or "undetermined".
 *
 * Android reports "denied" after an "Only this time" grant expires, although it would prompt again.
 * Such a permission is "undetermined" until the user refuses it during this launch.
 */
export function createPermission(getResponse, requestResponse) {
	let wasRefused = false;

	return {
		async getPermission() {
			const { granted, canAskAgain } = await getResponse();
			if (granted) return "granted";
			return canAskAgain && !wasRefused ? "undetermined" : "denied";
		},
		async requestPermission() {
			const { granted } = await requestResponse();
			wasRefused = !granted;
			return granted ? "granted" : "denied";
		},
	};
}
