import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { App } from "../../src/App";
import { createFakeDevice, TABLE_NAMES } from "../fakes/device/createFakeDevice";
import logins from "../seed/logins.json";
import town from "../seed/town.json";
import { browserHost } from "./browserHost";
import { openPersistentTable } from "./openPersistentTable";

// @gorhom/bottom-sheet calls this method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

async function startPreview() {
	const parameters = new URLSearchParams(location.search);
	const apiUrl = parameters.get("apiUrl") ?? process.env.EXPO_PUBLIC_API_URL;
	const openTable = async (name) => [name, await openPersistentTable(`${apiUrl} ${name}`)];
	const tables = Object.fromEntries(await Promise.all(TABLE_NAMES.map(openTable)));
	const device = createFakeDevice({ apiUrl, tables, host: browserHost });
	const adapters = device.createAdapters({ initialUrl: parameters.get("link") });

	window.fakeDevice = device;
	window.parent.dispatchEvent(
		new CustomEvent("previewready", { detail: { device, apiUrl, logins, town } }),
	);
	registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
