import town from "../../seed/town.json";
import { createEmitter } from "./createEmitter";

const DEFAULT_SETTINGS = {
	isConnected: true,
	position: { lat: town.center[0], lng: town.center[1], accuracy: 8 },
	permissions: { location: "granted", camera: "granted", microphone: "granted" },
	promptResponse: "granted",
	storageFailure: false,
};

/** The state of the phone's hardware and system settings. */
export function createFakeSettings(table) {
	const changes = createEmitter();
	const get = (name) => (table.get(name) === undefined ? DEFAULT_SETTINGS[name] : table.get(name));

	async function set(name, value) {
		const write = table.write([[name, value]]);
		changes.emit(name);
		await write;
	}

	function subscribe(name, listener) {
		return changes.subscribe((changedName) => changedName === name && listener(get(name)));
	}

	function setPermission(name, value) {
		return set("permissions", { ...get("permissions"), [name]: value });
	}

	return {
		get,
		set,
		subscribe,
		setPermission,

		/** Calls `listener` with the current value asynchronously, then on each change. */
		watch(name, listener) {
			const timer = setTimeout(() => listener(get(name)));
			const unsubscribe = subscribe(name, listener);
			return () => {
				clearTimeout(timer);
				unsubscribe();
			};
		},

		async requestPermission(name) {
			if (get("permissions")[name] === "undetermined") {
				await setPermission(name, get("promptResponse"));
			}
			return get("permissions")[name];
		},

		assertWritable(key) {
			const failure = get("storageFailure");
			if (failure === true || (failure && failure.test(key))) {
				throw new Error(`cannot write ${key}: database or disk is full (code 13 SQLITE_FULL)`);
			}
		},
	};
}
