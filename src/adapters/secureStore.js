import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from "expo-secure-store";

// A token refresh can finish after the screen locks, and a token must not reach another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
	getItem: (key) => getItemAsync(key, OPTIONS),
	setItem: (key, value) => setItemAsync(key, value, OPTIONS),
	removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
