import { useAvailableActions } from "../../../hooks/reports/useAvailableActions";
import { STATUS_OPTIONS } from "../../../messages/options";

/** Returns why `actionName` is no longer possible on `report`, or null while it is. */
export function useActionBlocker(report, actionName) {
	if (useAvailableActions(report)[actionName]) return null;
	const status = STATUS_OPTIONS[report.status].label + (report.hold ? " and on hold" : "");
	return `This report has changed and is now ${status}, so this is no longer possible.`;
}
