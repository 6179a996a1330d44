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
	let pollTimer = null;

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

	/** Records without a cursor are of unknown age and role, so a first sync starts without any. */
	async function pullFromStart() {
		await refreshUser();
		await store.clear();
		await mediaFiles.clearCache();
		await pullPages();
	}

	async function pullChanges() {
		if (!store.getSyncPosition()) return pullFromStart();
		try {
			await pullPages();
		} catch (error) {
			// 410: the role or the area changed, or the database was restored. 403: there is no area.
			if (error.status !== 410 && error.status !== 403) throw error;
			await pullFromStart();
			// A stream follows the area that the user had when it opened.
			restartUpdates();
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

	function pollIfNeeded() {
		const { isLive, error } = state.get();
		if (!isLive || error) requestSync();
	}

	function restartUpdates() {
		clearInterval(pollTimer);
		stopEventStream?.();
		stopEventStream = null;
		if (signal.aborted || !isInForeground || !state.get().isConnected) return;
		pollTimer = setInterval(pollIfNeeded, POLL_INTERVAL_MS);
		stopEventStream = startEventStream({
			api,
			onChange: requestSync,
			onLiveChange: (isLive) => state.update({ isLive }),
		});
		requestSync();
	}

	signal.addEventListener("abort", restartUpdates);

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
