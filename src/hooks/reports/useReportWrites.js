import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";
import { useIdempotencyKey } from "../useIdempotencyKey";

/** `send(api, request, key)` resolves with the report. The screen shows the action's error. */
function useReportWrite(send, successMessage) {
	const { api, store, sync } = useWorkspace();
	const getKey = useIdempotencyKey();

	async function writeReport(request) {
		try {
			const report = await send(api, request, getKey(request));
			await store.putReport(report);
			return report;
		} finally {
			// A refusal usually means that the phone's copy is out of date.
			sync.requestSync();
		}
	}

	return useAction(writeReport, { successMessage, showsErrorToast: false });
}

export function useCreateReport() {
	return useReportWrite(
		(api, request, key) => api.reports.createReport(request, key),
		"Report created",
	);
}

export function useCorrectPosition(reportId) {
	return useReportWrite(
		(api, request, key) => api.reports.correctPosition(reportId, request, key),
		"Position corrected",
	);
}

export function usePlaceHold(reportId) {
	return useReportWrite(
		(api, request, key) => api.reports.placeHold(reportId, request, key),
		"Vehicle put on hold",
	);
}

export function useReleaseHold(reportId) {
	return useReportWrite(
		(api, request, key) => api.reports.releaseHold(reportId, key),
		"Hold released",
	);
}

export function useWithdrawApproval(reportId) {
	return useReportWrite(
		(api, request, key) => api.reports.withdrawApproval(reportId, request, key),
		"Approval withdrawn",
	);
}

/** Returns an action whose `run({decision, note, version, confirmRunningNotice})` decides. */
export function useDecideReport(reportId, { successMessage }) {
	return useReportWrite(
		(api, request, key) => api.inspections.decideReport(reportId, request, key),
		successMessage,
	);
}
