import { useWorkspace } from "../context/SessionContext";
import { useAction } from "./useAction";
import { useIdempotencyKey } from "./useIdempotencyKey";

/** `send(reportsApi, request, key)` resolves with the report. The screen shows the action's error. */
function useReportWrite(send, successMessage) {
	const { api, store, sync } = useWorkspace();
	const getKey = useIdempotencyKey();

	async function writeReport(request) {
		try {
			const report = await send(api.reports, request, getKey(request));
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
	return useReportWrite((api, request, key) => api.createReport(request, key), "Report created");
}

export function useCorrectPosition(reportId) {
	return useReportWrite(
		(api, request, key) => api.correctPosition(reportId, request, key),
		"Position corrected",
	);
}

export function usePlaceHold(reportId) {
	return useReportWrite(
		(api, request, key) => api.placeHold(reportId, request, key),
		"Vehicle put on hold",
	);
}

export function useReleaseHold(reportId) {
	return useReportWrite((api, request, key) => api.releaseHold(reportId, key), "Hold released");
}

export function useWithdrawApproval(reportId) {
	return useReportWrite(
		(api, request, key) => api.withdrawApproval(reportId, request, key),
		"Approval withdrawn",
	);
}
