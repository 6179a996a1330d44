import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";
import { hide } from "expo-splash-screen";

import { parseApiUrl } from "./apiUrl";
import { camera } from "./camera";
import { DateTimePicker } from "./DateTimePicker";
import { files } from "./files";
import { images } from "./images";
import { location } from "./location";
import { maps } from "./maps";
import { createNetwork } from "./network";
import { documents, gallery } from "./pickers";
import { secureStore } from "./secureStore";
import { clipboard, haptics, linking, sharing } from "./system";
import { VideoPlayer } from "./VideoPlayer";

/** Returns the phone's implementation of the interface described in docs/phone-app.md. */
export function createDeviceAdapters() {
	return {
		apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isDevelopment: __DEV__ }),
		fetch,
		createId: randomUUID,
		storage: AsyncStorage,
		secureStore,
		network: createNetwork(),
		files,
		location,
		camera,
		gallery,
		images,
		documents,
		sharing,
		clipboard,
		linking,
		haptics,
		splashScreen: { hide },
		VideoPlayer,
		DateTimePicker,
		maps,
	};
}
