import { isToday } from "date-fns/isToday";
import { parseISO } from "date-fns/parseISO";

import { getNextDate } from "../domain/schedule";
import { formatDate, formatDateTime, formatTime, joinParts } from "./format";
import { COLLECTION_FAILURE_OPTIONS, HOLD_REASON_OPTIONS, STATUS_OPTIONS } from "./options";

export const STOP_STATE_OPTIONS = {
	collected: { ...STATUS_OPTIONS.collected, tone: "collected" },
	not_found: { ...STATUS_OPTIONS.not_found, tone: "not_found" },
	collection_failed: { label: "Could not collect", icon: "close-circle", tone: "warning" },
	held: { label: "On hold", icon: "pause-circle", tone: "error" },
	removed: { label: "Removed", icon: "remove-circle", tone: "neutral" },
	cancelled: { label: "Cancelled", icon: "ban", tone: "neutral" },
	// Only in the form: a chosen vehicle that can no longer be scheduled.
	unavailable: { label: "No longer available", icon: "alert-circle", tone: "error" },
};

export const OPERATION_ERROR_MESSAGES = {
	version_conflict: "Someone else has just changed this operation. Check it and try again.",
	invalid_status: "The operation has ended, or one of its vehicles is no longer available.",
	not_found: "One of the vehicles is no longer available.",
	report_held: "One of the vehicles has been put on hold.",
	plate_held: "Another report of this vehicle is on hold. Ask an approver to release it.",
};

export const OPERATION_FIELD_ERROR_MESSAGES = {
	empty_window: "Choose an end time that differs from the start",
	has_outcome: "A stop that has an outcome can't be removed",
};

export const CREW_OFFLINE_MESSAGE = "Offline. New holds can't reach this phone.";

export const PLANNING_OFFLINE_MESSAGE = "Offline. Planning needs a connection.";

export const UNAVAILABLE_VEHICLE_LABEL = "Report no longer available";

export function formatOperationDate(date) {
	return formatDate(parseISO(date));
}

/** Returns "Today · Tue 12 Jan". `today` is the area's current date. */
export function formatDateHeading(date, today) {
	const relativeName = { [today]: "Today", [getNextDate(today)]: "Tomorrow" }[date];
	return joinParts(relativeName, formatOperationDate(date));
}

export function formatWindow({ windowStart, windowEnd }) {
	return `${windowStart}–${windowEnd}`;
}

/** Returns "Tue 12 Jan · 08:00–12:00". */
export function formatSchedule(operation) {
	return joinParts(formatOperationDate(operation.date), formatWindow(operation));
}

export function formatLastSync(syncedAt) {
	if (!syncedAt) return "Not synced yet";
	return `Last synced ${isToday(syncedAt) ? formatTime(syncedAt) : formatDateTime(syncedAt)}`;
}

/** Names a vehicle in a list or an accessibility label. */
export function formatStopName(report) {
	return report ? (report.sheet?.plate ?? report.address) : UNAVAILABLE_VEHICLE_LABEL;
}

/** Says why a held, removed or cancelled stop must not be collected. */
export function describeWithdrawal({ state, report }) {
	if (state === "removed") return "This stop was removed from the operation.";
	if (state === "cancelled") return "The operation was cancelled.";
	if (!report?.hold) return "This vehicle was put on hold.";
	return `On hold: ${joinParts(HOLD_REASON_OPTIONS[report.hold.reasonCode].label, report.hold.note)}`;
}

/** Names the vehicle that a 409 `plate_held` refers to. */
export function describeHeldPlate({ fieldErrors }) {
	const plate = fieldErrors[0]?.params.plate ?? "one of the vehicles";
	return `Another report of ${plate} is on hold. Remove this stop, or ask an approver to release the hold.`;
}

export function describeCollectionFailure({ reasonCode, note }) {
	return joinParts(COLLECTION_FAILURE_OPTIONS[reasonCode].label, note);
}
