import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { parseRecordKey } from "../../domain/records";

export function useDrafts() {
	const { drafts } = useWorkspace();
	return useSyncExternalStore(drafts.subscribe, drafts.listDrafts);
}

/** Returns `{type, reportId, recordId}` for each form of the report that has unsaved changes. */
export function useReportDrafts(reportId) {
	return useDrafts()
		.map(({ id }) => parseRecordKey(id))
		.filter((reference) => reference.reportId === reportId);
}
