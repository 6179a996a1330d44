import isEqual from "fast-deep-equal";

import { isSameStop, refreshWatchedStops } from "../domain/stopAlerts";
import { createMutex } from "../utils/concurrency";

const RECORD_ID = "watchedStops";
const NO_STOPS = [];

const runExclusive = createMutex();

/** The list is stored, so a withdrawal still alerts after the app was killed. */
export function listWatchedStops(store) {
	return store.singletons.getRecord(RECORD_ID)?.value ?? NO_STOPS;
}

function updateWatchedStops(store, getStops) {
	return runExclusive(async () => {
		const storedStops = listWatchedStops(store);
		const value = getStops(storedStops);
		// A store without a sync position has been erased and must stay empty.
		if (!store.getSyncPosition() || isEqual(value, storedStops)) return;
		await store.singletons.putRecords([{ id: RECORD_ID, value }]);
	});
}

export function watchPendingStops(store) {
	return updateWatchedStops(store, (stops) =>
		refreshWatchedStops(stops, store.operations.listRecords(), store.reports.getRecord),
	);
}

/** `stops` are `{operationId, reportId}`. */
export function unwatchStops(store, stops) {
	return updateWatchedStops(store, (storedStops) =>
		storedStops.filter((storedStop) => !stops.some((stop) => isSameStop(stop, storedStop))),
	);
}
