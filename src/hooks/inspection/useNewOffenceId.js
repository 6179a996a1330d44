import { useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { findNewOffenceDraft } from "../../domain/offence";
import { listReportDrafts } from "../../domain/unsentWork";

/** Returns the id for a new offence: that of the report's unsaved draft, otherwise a fresh one. */
export function useNewOffenceId(report) {
	const { drafts } = useWorkspace();
	const { createId } = useAdapters();
	const [offenceId] = useState(() => {
		const reportDrafts = listReportDrafts(drafts.listDrafts(), report.id);
		return findNewOffenceDraft(reportDrafts, report)?.recordId ?? createId();
	});
	return offenceId;
}
