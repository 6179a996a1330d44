export function createFakeLocation(settings) {
	const getPermission = () => settings.get("permissions").location;

	function watchPosition(listener) {
		return settings.watch("position", (position) => {
			if (position && getPermission() === "granted") {
				listener(position);
			}
		});
	}

	return {
		getPermission: async () => getPermission(),
		requestPermission: () => settings.requestPermission("location"),
		watchPosition,

		/** Stays pending while the device has no position, as a GPS without a fix does. */
		async getCurrentPosition() {
			if (getPermission() !== "granted") {
				throw new Error(`location permission is ${getPermission()}`);
			}
			return new Promise((resolve) => {
				const unsubscribe = watchPosition((position) => {
					unsubscribe();
					resolve(position);
				});
			});
		},
	};
}
