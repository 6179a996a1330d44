import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";

import { joinParts } from "./format";
import { OFFENCE_TYPE_OPTIONS } from "./options";
import { describeVehicle } from "./vehicle";

const MINUTE_MS = 60 * 1000;

export const DECISION_OPTIONS = {
	rejected: { label: "Reject", icon: "arrow-undo" },
	approved: { label: "Approve", icon: "shield-checkmark" },
};

export const DECISION_BLOCKER_MESSAGES = {
	own_submission: "You submitted this report, so another approver must decide on it.",
	held: "This vehicle is on hold. Release the hold before you approve.",
	plate_held: "Another report of this vehicle is on hold. Release that hold before you approve.",
};

export const DECISION_OFFLINE_MESSAGE = "Offline. Decisions need a connection.";

export function describeDecision(report, decision) {
	const name = report.sheet?.plate ?? report.address;
	return decision === "approved" ? `${name} approved` : `${name} sent back to the agent`;
}

export function formatWaitingTime(submittedAt) {
	if (Date.now() - Date.parse(submittedAt) < MINUTE_MS) return "Just submitted";
	return `Waiting ${formatDistanceToNowStrict(submittedAt, { roundingMethod: "floor" })}`;
}

/** Returns "White Ford Transit · Wreck · Abandoned". */
export function describeCase(report) {
	const offenceLabels = report.offences.map(({ type }) => OFFENCE_TYPE_OPTIONS[type].label);
	return joinParts(describeVehicle(report), ...new Set(offenceLabels));
}
