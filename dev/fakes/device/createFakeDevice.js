import { FakeDateTimePicker } from "../components/FakeDateTimePicker";
import { FakeVideoPlayer } from "../components/FakeVideoPlayer";
import { createFakeMaps } from "../components/createFakeMaps";
import { createFakeViewfinder } from "../components/createFakeViewfinder";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeLocation } from "./createFakeLocation";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakeProcess } from "./createFakeProcess";
import { createFakeSettings } from "./createFakeSettings";
import { createFakeSecureStore, createFakeStorage } from "./createFakeStorage";
import { createFakeSystemApps } from "./createFakeSystemApps";

export const TABLE_NAMES = ["settings", "storage", "secureStore", "files"];

/**
 * A phone whose state outlives each launch of the app.
 *
 * `tables` has one table per TABLE_NAMES entry. `host` is what differs between Jest and a browser:
 * `{photos, video, images, createId, readUri}`, and optionally
 * `{createBlobUri, pickDocument, saveFile, VideoPlayer}`.
 */
export function createFakeDevice({ apiUrl, tables, host }) {
	let photoIndex = 0;
	let appProcess = null;
	const getCurrentPhoto = () => host.photos[photoIndex % host.photos.length];
	const getNextPhoto = () => host.photos[photoIndex++ % host.photos.length];

	const hapticEvents = [];
	const settings = createFakeSettings(tables.settings);
	const network = createFakeNetwork(settings);
	const storage = createFakeStorage(tables.storage, settings);
	const secureStore = createFakeSecureStore(tables.secureStore);
	const files = createFakeFiles({ table: tables.files, settings, network, host });
	const systemApps = createFakeSystemApps({ host, files, getNextPhoto });

	function terminateApp() {
		appProcess?.terminate();
		network.abortRequests();
		systemApps.removeLinkListeners();
	}

	/** Terminates the previous launch and returns the adapters for a new one. */
	function createAdapters({ initialUrl = null } = {}) {
		terminateApp();
		appProcess = createFakeProcess();
		return {
			...systemApps.adapters,
			apiUrl,
			createId: host.createId,
			fetch: appProcess.bindFunction(network.fetch),
			storage: appProcess.bindAdapter(storage),
			secureStore: appProcess.bindAdapter(secureStore),
			files: { ...appProcess.bindAdapter(files.adapter), getUri: files.adapter.getUri },
			network: { subscribe: (listener) => settings.watch("isConnected", listener) },
			location: createFakeLocation(settings),
			camera: {
				getPermission: async () => settings.get("permissions").camera,
				requestPermission: () => settings.requestPermission("camera"),
				requestMicrophonePermission: () => settings.requestPermission("microphone"),
				Viewfinder: createFakeViewfinder({ getCurrentPhoto, getNextPhoto, video: host.video }),
			},
			images: host.images,
			linking: { ...systemApps.adapters.linking, getInitialUrl: async () => initialUrl },
			haptics: {
				notifySuccess: () => hapticEvents.push("success"),
				notifyError: () => hapticEvents.push("error"),
				notifySelection: () => hapticEvents.push("selection"),
			},
			splashScreen: { hide() {} },
			VideoPlayer: host.VideoPlayer ?? FakeVideoPlayer,
			DateTimePicker: FakeDateTimePicker,
			maps: createFakeMaps(settings),
		};
	}

	return {
		...network.controls,
		...systemApps.controls,
		createAdapters,
		terminateApp,
		tables,
		hapticEvents,
		getSetting: settings.get,
		setPermission: settings.setPermission,
		setConnected: (isConnected) => settings.set("isConnected", isConnected),
		/** The user's answer to the prompt for an undetermined permission. */
		setPromptResponse: (permission) => settings.set("promptResponse", permission),
		/** `null` means that the GPS gets no fix. */
		setPosition: (position) => settings.set("position", position && { accuracy: 8, ...position }),
		/** `true` fails every write; a RegExp fails matching storage keys and file paths. */
		setStorageFailure: (failure) => settings.set("storageFailure", failure),
	};
}
