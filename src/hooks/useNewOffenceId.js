import { useState } from "react";

import { useAdapters } from "../context/ServicesContext";
import { useWorkspace } from "../context/SessionContext";
import { getRecordKey } from "../domain/records";

function findDraftOffenceId(drafts, report) {
	const keyPrefix = `${getRecordKey({ type: "offence", reportId: report.id })}:`;
	return drafts
		.listDrafts()
		.filter(({ id }) => id.startsWith(keyPrefix))
		.map(({ id }) => id.slice(keyPrefix.length))
		.find((offenceId) => !report.offences.some(({ id }) => id === offenceId));
}

/** Returns the id for a new offence: that of the report's unsaved draft, otherwise a fresh one. */
export function useNewOffenceId(report) {
	const { drafts } = useWorkspace();
	const { createId } = useAdapters();
	const [offenceId] = useState(() => findDraftOffenceId(drafts, report) ?? createId());
	return offenceId;
}
