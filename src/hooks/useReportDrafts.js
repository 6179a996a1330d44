import { useSyncExternalStore } from "react";

import { useWorkspace } from "../context/SessionContext";

/** Returns `{type, recordId}` for each form of the report that has unsaved changes. */
export function useReportDrafts(reportId) {
	const { drafts } = useWorkspace();
	return useSyncExternalStore(drafts.subscribe, drafts.listDrafts)
		.map(({ id }) => id.split(":"))
		.filter(([, draftReportId]) => draftReportId === reportId)
		.map(([type, , recordId]) => ({ type, recordId }));
}
