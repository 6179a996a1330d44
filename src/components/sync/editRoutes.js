import { isEvidenceEditable } from "../../domain/statuses";

const ROUTE_NAMES = {
	sheet: "VehicleSheet",
	offence: "Offence",
	drawing: "Drawing",
	notice: "Notice",
	reinspection: "Recheck",
};

/** Returns the `{name, params}` of the form for an outbox item or a draft, or null without one. */
export function findEditRoute({ type, reportId, recordId, lastError }, report) {
	if (!report || !isEvidenceEditable(report)) return null;
	if (lastError?.code === "incomplete_report") {
		return { name: "VehicleSheet", params: { reportId, highlightsMissing: true } };
	}
	const params = type === "offence" ? { reportId, offenceId: recordId } : { reportId };
	return type in ROUTE_NAMES ? { name: ROUTE_NAMES[type], params } : null;
}
