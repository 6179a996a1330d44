import { sortByDistance } from "../../domain/geo";
import { findCoverPhoto, listPhotos } from "../../domain/media";
import { isOperationOpen, isReportOpen } from "../../domain/statuses";
import { coalesceCalls } from "../../utils/concurrency";
import { isRefusal } from "../errors";

const PREFETCHED_REPORT_COUNT = 200;

/** Downloads ahead of time what the user will need without a connection. */
export function createPrefetcher({ api, store, mediaFiles, location, signal }) {
	async function refreshHistory(reportId) {
		const report = store.reports.getRecord(reportId);
		if (!report || store.histories.getRecord(reportId)?.reportVersion >= report.version) return;
		const events = await api.reports.getHistory(reportId);
		await store.putHistory({ id: reportId, reportVersion: report.version, events });
	}

	function listNearestOpenReports() {
		const { position } = location.state.get();
		const openReports = store.reports.listRecords().filter(isReportOpen);
		const reports = position ? sortByDistance(openReports, position) : openReports.reverse();
		return reports.slice(0, PREFETCHED_REPORT_COUNT);
	}

	function listStopPhotos() {
		return store.operations
			.listRecords()
			.filter(isOperationOpen)
			.flatMap((operation) => operation.reportIds)
			.map(store.reports.getRecord)
			.flatMap((report) => (report ? listPhotos(report, "inspection") : []));
	}

	function listTasks() {
		const reports = listNearestOpenReports();
		const coverPhotos = reports.map(findCoverPhoto).filter(Boolean);
		const otherPhotos = reports.flatMap(({ media }) =>
			media.filter(({ kind }) => kind !== "video"),
		);
		return [
			...listStopPhotos().map((photo) => () => mediaFiles.fetchUri(photo, "full")),
			...coverPhotos.map((photo) => () => mediaFiles.fetchUri(photo, "thumbnail")),
			...reports.map((report) => () => refreshHistory(report.id)),
			...otherPhotos.map((photo) => () => mediaFiles.fetchUri(photo, "thumbnail")),
			mediaFiles.trimCache,
		];
	}

	/** One request at a time, to leave the connection to the user. The next sync resumes it. */
	const requestPrefetch = coalesceCalls(async () => {
		for (const task of listTasks()) {
			if (signal.aborted) return;
			try {
				await task();
			} catch (error) {
				if (!isRefusal(error)) return;
			}
		}
	});

	return { refreshHistory, requestPrefetch };
}
