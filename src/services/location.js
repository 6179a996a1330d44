import { createObservable } from "../utils/observable";

/** The phone's position, watched while the app is in the foreground and has permission. */
export function createLocationService(adapter) {
	const state = createObservable({ permission: "undetermined", position: null });
	let stopWatching = null;
	let isActive = false;

	function applyPermission(permission) {
		stopWatching?.();
		stopWatching = null;
		state.update(permission === "granted" ? { permission } : { permission, position: null });
		if (isActive && permission === "granted") {
			stopWatching = adapter.watchPosition((position) => state.update({ position }));
		}
		return permission;
	}

	return {
		state,
		/** Reads the permission again, since the user can change it in the system settings. */
		async setActive(value) {
			isActive = value;
			applyPermission(value ? await adapter.getPermission() : state.get().permission);
		},
		requestPermission: async () => applyPermission(await adapter.requestPermission()),
		getCurrentPosition: adapter.getCurrentPosition,
	};
}
