import { useWorkspace } from "../context/SessionContext";
import { useAction } from "./useAction";
import { useIdempotencyKey } from "./useIdempotencyKey";

/** Returns an action whose `run({decision, note, version, confirmRunningNotice})` decides. */
export function useDecideReport(reportId, { successMessage }) {
	const { api, store, sync } = useWorkspace();
	const getKey = useIdempotencyKey();
	return useAction(
		async (request) => {
			try {
				const report = await api.inspections.decideReport(reportId, request, getKey(request));
				await store.putReport(report);
			} finally {
				// After a refusal, the delta brings the change that caused it.
				sync.requestSync();
			}
		},
		{ successMessage, showsErrorToast: false },
	);
}
