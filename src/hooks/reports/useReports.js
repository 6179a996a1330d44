import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";

/** Returns one report with its queued edits, or null. Renders only when that report changes. */
export function useReport(reportId) {
	const { reportViews } = useWorkspace();
	return useSyncExternalStore(reportViews.subscribe, () => reportViews.getReport(reportId));
}

/** Returns every report on the phone, unordered. An unchanged report keeps its identity. */
export function useReports() {
	const { reportViews } = useWorkspace();
	return useSyncExternalStore(reportViews.subscribe, reportViews.listReports);
}
