import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { listReportDrafts } from "../../domain/unsentWork";

export function useDrafts() {
	const { drafts } = useWorkspace();
	return useSyncExternalStore(drafts.subscribe, drafts.listDrafts);
}

/** The snapshot is JSON, which compares by value, so typing in an existing draft renders nothing. */
export function useReportDrafts(reportId) {
	const { drafts } = useWorkspace();
	const getSnapshot = () => JSON.stringify(listReportDrafts(drafts.listDrafts(), reportId));
	return JSON.parse(useSyncExternalStore(drafts.subscribe, getSnapshot));
}
