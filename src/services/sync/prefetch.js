import { computeDistanceMetres, sortByDistance } from "../../domain/geo";
import { findCoverPhoto, listPhotos } from "../../domain/media";
import { isOperationOpen, isReportOpen } from "../../domain/statuses";
import { coalesceCalls } from "../../utils/concurrency";
import { hasSameElements } from "../../utils/objects";
import { isRefusal } from "../errors";

const PREFETCHED_REPORT_COUNT = 200;
const REORDER_DISTANCE_METRES = 500;

/** Downloads ahead of time what the user will need without a connection. */
export function createPrefetcher({ api, store, mediaFiles, location, signal }) {
	const refusedIds = new Set();
	let ranking = { origin: null, openIds: [], nearestIds: [] };

	function isHistoryOutdated(report) {
		return !(store.histories.getRecord(report.id)?.reportVersion >= report.version);
	}

	async function refreshHistory(reportId) {
		const report = store.reports.getRecord(reportId);
		if (!report || !isHistoryOutdated(report)) return;
		const events = await api.reports.getHistory(reportId);
		await store.putHistory({ id: reportId, reportVersion: report.version, events });
	}

	function hasMoved() {
		const { position } = location.state.get();
		if (!position || !ranking.origin) return Boolean(position);
		return computeDistanceMetres(ranking.origin, position) > REORDER_DISTANCE_METRES;
	}

	/** Sorting a city's reports drops frames, so the order is reused while it still holds. */
	function listNearestOpenReports() {
		const openReports = store.reports.listRecords().filter(isReportOpen);
		const openIds = openReports.map(({ id }) => id);
		if (hasMoved() || !hasSameElements(openIds, ranking.openIds)) {
			const origin = location.state.get().position;
			const reports = origin ? sortByDistance(openReports, origin) : openReports.reverse();
			const nearestIds = reports.slice(0, PREFETCHED_REPORT_COUNT).map(({ id }) => id);
			ranking = { origin, openIds, nearestIds };
		}
		return ranking.nearestIds.map(store.reports.getRecord);
	}

	function listStopPhotos() {
		return store.operations
			.listRecords()
			.filter(isOperationOpen)
			.flatMap((operation) => operation.reportIds)
			.map(store.reports.getRecord)
			.flatMap((report) => (report ? listPhotos(report, "inspection") : []));
	}

	function listDownloadTasks(mediaList, variant) {
		return mediaList
			.filter((media) => !mediaFiles.hasLocalFile(media, variant))
			.map((media) => ({ id: media.id, run: () => mediaFiles.fetchUri(media, variant) }));
	}

	function listTasks() {
		const reports = listNearestOpenReports();
		const images = reports.flatMap(({ media }) => media.filter(({ kind }) => kind !== "video"));
		return [
			...listDownloadTasks(listStopPhotos(), "full"),
			...listDownloadTasks(reports.map(findCoverPhoto).filter(Boolean), "thumbnail"),
			...reports.filter(isHistoryOutdated).map(({ id }) => ({ id, run: () => refreshHistory(id) })),
			...listDownloadTasks(images, "thumbnail"),
		];
	}

	/** One request at a time, to leave the connection to the user. The next sync resumes it. */
	const requestPrefetch = coalesceCalls(async () => {
		for (const { id, run } of listTasks()) {
			if (signal.aborted) return;
			try {
				if (!refusedIds.has(id)) await run();
			} catch (error) {
				if (!isRefusal(error)) return;
				refusedIds.add(id);
			}
		}
	});

	const unsubscribe = location.state.subscribe(() => hasMoved() && requestPrefetch());
	signal.addEventListener("abort", unsubscribe);

	return { refreshHistory, requestPrefetch };
}
