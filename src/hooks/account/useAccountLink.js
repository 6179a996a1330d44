import { useSyncExternalStore } from "react";

import { useServices } from "../../context/ServicesContext";

/** Returns the invite or reset `link` that no screen has opened yet, or null, and `clearLink`. */
export function useAccountLink() {
	const { state, clearLink } = useServices().accountLinks;
	return { ...useSyncExternalStore(state.subscribe, state.get), clearLink };
}
