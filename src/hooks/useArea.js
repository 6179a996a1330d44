import { useSyncExternalStore } from "react";

import { useWorkspace } from "../context/SessionContext";

/** Returns the cached area, or null before the first sync. */
export function useArea() {
	const { store } = useWorkspace();
	return useSyncExternalStore(store.singletons.subscribe, store.getArea);
}
