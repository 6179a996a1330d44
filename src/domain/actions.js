import {
	isAwaitingCollection,
	isBeforeApproval,
	isEvidenceEditable,
	isReportOpen,
} from "./statuses";

const STATUS_CHANGE_TYPES = ["submit", "close", "duplicate"];

// In order of precedence. Of those that are available, the first is the primary action.
const PRIMARY_ACTIONS = ["submit", "decide", "releaseHold", "operate"];
// Close is beside the primary action because most reports end with it. Without one it is in the
// menu, so that it never takes the place of the Submit button that the agent has just pressed.
const SECONDARY_ACTIONS = ["close", "releaseHold"];
const MENU_ACTIONS = [
	"viewUnsentChanges",
	"correctPosition",
	"hold",
	"withdrawApproval",
	"close",
	"history",
	"shareCaseFile",
];

/** Returns the outbox item that will submit or close the report, or null. */
export function findQueuedStatusChange(outboxItems) {
	const isQueued = ({ type, state }) => state === "pending" && STATUS_CHANGE_TYPES.includes(type);
	return outboxItems.find(isQueued) ?? null;
}

/** Returns, by action name, whether `role` can do it to `report` now. */
export function getAvailableActions(report, role, outboxItems = []) {
	const isApprover = role === "approver";
	const isActingAgent = role === "agent" && !findQueuedStatusChange(outboxItems);
	const canEdit = isActingAgent && isEvidenceEditable(report);
	const canClose = isActingAgent && isBeforeApproval(report);
	return {
		edit: canEdit,
		submit: canEdit,
		correctPosition: canEdit,
		close: canClose,
		recordNotice: canClose,
		decide: isApprover && report.status === "submitted",
		hold: (isActingAgent || isApprover) && isReportOpen(report) && !report.hold,
		releaseHold: isApprover && Boolean(report.hold),
		withdrawApproval: isApprover && Boolean(report.hold) && report.status === "approved",
		operate: role === "operator" && isAwaitingCollection(report),
		viewUnsentChanges: outboxItems.length > 0,
		history: true,
		shareCaseFile: true,
	};
}

/** Returns `{primary, secondary, menu}`: an action name or null twice, then a list of names. */
export function arrangeActions(availableActions) {
	const isAvailable = (name) => availableActions[name];
	const primary = PRIMARY_ACTIONS.find(isAvailable) ?? null;
	const isOtherAction = (name) => name !== primary && isAvailable(name);
	const secondary = (primary && SECONDARY_ACTIONS.find(isOtherAction)) ?? null;
	const menu = MENU_ACTIONS.filter((name) => name !== secondary && isAvailable(name));
	return { primary, secondary, menu };
}
