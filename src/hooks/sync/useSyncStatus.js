import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";

function isOnline({ isConnected, error }) {
	return isConnected && error?.code !== "network_error";
}

/** False without a connection, and when the last sync could not reach the server. */
export function useIsOnline() {
	const { state } = useWorkspace().sync;
	return useSyncExternalStore(state.subscribe, () => isOnline(state.get()));
}

export function useSyncStatus() {
	const { sync, sender, store } = useWorkspace();
	const state = useSyncExternalStore(sync.state.subscribe, sync.state.get);
	const position = useSyncExternalStore(store.singletons.subscribe, store.getSyncPosition);
	return {
		isOnline: isOnline(state),
		isLive: state.isLive,
		isSyncing: state.isSyncing,
		error: state.error,
		hasSynced: Boolean(position?.isComplete),
		syncedAt: position?.syncedAt ?? null,
		syncNow() {
			sender.retryNow();
			return sync.requestSync();
		},
	};
}
