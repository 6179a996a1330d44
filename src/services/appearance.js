import { createObservable } from "../utils/observable";
import { throwStorageError } from "./errors";
import { APPEARANCE_KEY } from "./store/keys";

/** The appearance override: "system", "light" or "dark". It belongs to the phone, not the user. */
export function createAppearanceService(storage) {
	const state = createObservable({ preference: "system" });
	return {
		state,
		async load() {
			const preference = await storage.getItem(APPEARANCE_KEY).catch(() => null);
			if (preference) state.update({ preference });
		},
		async setPreference(preference) {
			state.update({ preference });
			await storage.setItem(APPEARANCE_KEY, preference).catch(throwStorageError);
		},
	};
}
