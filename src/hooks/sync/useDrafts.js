import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { listReportDrafts } from "../../domain/unsentWork";

export function useDrafts() {
	const { drafts } = useWorkspace();
	return useSyncExternalStore(drafts.subscribe, drafts.listDrafts);
}

export function useReportDrafts(reportId) {
	return listReportDrafts(useDrafts(), reportId);
}
