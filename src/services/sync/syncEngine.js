import { coalesceCalls } from "../../utils/concurrency";
import { createObservable } from "../../utils/observable";
import { startEventStream } from "./eventStream";

const POLL_INTERVAL_MS = 10000;

/** Keeps the server store current: by delta, on each server event, and by polling otherwise. */
export function createSyncEngine({ api, store, mediaFiles, signal, refreshUser, onSynced }) {
	const state = createObservable({
		isConnected: true,
		isLive: false,
		isSyncing: false,
		error: null,
	});
	let isInForeground = true;
	let stopEventStream = null;

	async function pullPages() {
		let delta;
		do {
			delta = await api.reports.getDelta(store.getSyncPosition()?.cursor);
			if (delta.areaVersion !== store.getArea()?.version) {
				await store.putArea(await api.area.getArea());
			}
			await store.applyDelta(delta);
		} while (delta.hasMore);
	}

	async function pullChanges() {
		try {
			await pullPages();
		} catch (error) {
			if (error.code !== "cursor_expired") throw error;
			// The role or the area changed, or the database was restored.
			await refreshUser();
			await store.clear();
			await mediaFiles.clearCache();
			await pullPages();
		}
	}

	/** Resolves when the store is current or the attempt has failed; `state.error` tells which. */
	const requestSync = coalesceCalls(async () => {
		if (signal.aborted || !state.get().isConnected) return;
		const hadFailed = state.get().error !== null;
		state.update({ isSyncing: true });
		try {
			await pullChanges();
			state.update({ isSyncing: false, error: null });
			onSynced({ hadFailed });
		} catch (error) {
			state.update({ isSyncing: false, error });
		}
	});

	function restartUpdates() {
		stopEventStream?.();
		stopEventStream = null;
		if (signal.aborted || !isInForeground || !state.get().isConnected) return;
		stopEventStream = startEventStream({
			api,
			onChange: requestSync,
			onLiveChange: (isLive) => state.update({ isLive }),
		});
		requestSync();
	}

	const pollTimer = setInterval(() => {
		const { isLive, error } = state.get();
		if (isInForeground && (!isLive || error)) requestSync();
	}, POLL_INTERVAL_MS);

	signal.addEventListener("abort", () => {
		clearInterval(pollTimer);
		restartUpdates();
	});

	return {
		state,
		requestSync,
		setConnected(isConnected) {
			state.update({ isConnected });
			restartUpdates();
		},
		setInForeground(value) {
			isInForeground = value;
			restartUpdates();
		},
	};
}
