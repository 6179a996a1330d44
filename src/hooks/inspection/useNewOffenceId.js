import { useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { findNewOffenceDraft } from "../../domain/offence";
import { useReportDrafts } from "../sync/useDrafts";

/** Returns the id for a new offence: that of the report's unsaved draft, otherwise a fresh one. */
export function useNewOffenceId(report) {
	const offenceDraft = findNewOffenceDraft(useReportDrafts(report.id), report);
	const { createId } = useAdapters();
	const [offenceId] = useState(() => offenceDraft?.recordId ?? createId());
	return offenceId;
}
