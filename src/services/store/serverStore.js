import { isWithinRetention } from "../../domain/statuses";
import { createMutex } from "../../utils/concurrency";
import { createCollection } from "./collection";

const SYNC_TIME_PRECISION_MS = 60000;

function isNewer(record, storedRecord) {
	if (!storedRecord) return true;
	return storedRecord.isPartial
		? record.version >= storedRecord.version
		: record.version > storedRecord.version;
}

function listExpiredIds(collection) {
	return collection
		.listRecords()
		.filter((record) => !isWithinRetention(record))
		.map(({ id }) => id);
}

/** The phone's copy of server records. It never holds an edit that the server has not accepted. */
export function createServerStore({ storage, userId, signal }) {
	const [reports, operations, histories, singletons] = [
		"reports",
		"operations",
		"histories",
		"singletons",
	].map((name) => createCollection({ storage, userId, name }));
	// The cursor is in `singletons`, which is cleared first: it must never outlive its records.
	const collections = [singletons, reports, operations, histories];
	const runExclusive = createMutex();

	/** A response that arrives after sign-out must not write case data back. */
	const write = (task) => runExclusive(() => (signal.aborted ? undefined : task()));
	const putNewer = (collection, records) =>
		collection.putRecords(records.filter((item) => isNewer(item, collection.getRecord(item.id))));
	const getSingleton = (id) => singletons.getRecord(id)?.value ?? null;

	async function removeReports(ids) {
		await histories.removeRecords(ids);
		await reports.removeRecords(ids);
	}

	async function saveSyncPosition({ cursor, hasMore }) {
		const previous = getSingleton("syncPosition");
		const isRecent = Date.now() - Date.parse(previous?.syncedAt) < SYNC_TIME_PRECISION_MS;
		// An empty poll writes nothing: on iOS each small write rewrites the index of every key.
		if (cursor === previous?.cursor && isRecent) return;
		const value = {
			cursor,
			isComplete: Boolean(previous?.isComplete) || !hasMore,
			syncedAt: hasMore ? (previous?.syncedAt ?? null) : new Date().toISOString(),
		};
		await singletons.putRecords([{ id: "syncPosition", value }]);
	}

	return {
		reports,
		operations,
		histories,
		singletons,
		getArea: () => getSingleton("area"),
		/** Returns `{cursor, isComplete, syncedAt}`, or null before the first page. */
		getSyncPosition: () => getSingleton("syncPosition"),

		load: (allKeys) => Promise.all(collections.map((item) => item.loadRecords(allKeys))),
		putReport: (report) => write(() => putNewer(reports, [report])),
		/** Unlike `putReport`, it cannot bring back a report that a delta has removed meanwhile. */
		updateReport: (report) =>
			write(() => putNewer(reports, reports.getRecord(report.id) ? [report] : [])),
		putOperation: (operation) => write(() => putNewer(operations, [operation])),
		putArea: (area) => write(() => singletons.putRecords([{ id: "area", value: area }])),
		putHistory: (history) => write(() => histories.putRecords([history])),

		/**
		 * Applies the acknowledgement of a write to an embedded record. The result is partial,
		 * because the write may also have changed the status, until a delta brings the whole report.
		 */
		patchReport: (reportId, reportVersion, getChanges) =>
			write(async () => {
				const report = reports.getRecord(reportId);
				if (!report || (report.version >= reportVersion && !report.isPartial)) return;
				const version = Math.max(report.version, reportVersion);
				await reports.putRecords([{ ...report, ...getChanges(report), version, isPartial: true }]);
			}),

		applyDelta: (delta) =>
			write(async () => {
				await putNewer(reports, delta.reports);
				await removeReports(delta.removedIds);
				await putNewer(operations, delta.operations);
				await saveSyncPosition(delta);
			}),

		pruneEndedRecords: () =>
			write(async () => {
				await removeReports(listExpiredIds(reports));
				await operations.removeRecords(listExpiredIds(operations));
			}),

		clear: () =>
			runExclusive(async () => {
				for (const collection of collections) await collection.clearRecords();
			}),
	};
}
