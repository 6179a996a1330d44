import { computeDistanceMetres } from "../domain/geo";
import { isRejected } from "../domain/statuses";
import { listMissingFields } from "../domain/submission";
import { formatAge, formatDate, formatDateTime, formatDistance } from "./format";
import { STATUS_OPTIONS } from "./options";

export const FILTER_OPTIONS = {
	all: { label: "All" },
	...STATUS_OPTIONS,
	rejected: { label: "Rejected" },
	recheck: { label: "Due for recheck" },
	hold: { label: "On hold" },
};

export const SORT_OPTIONS = {
	newest: { label: "Newest first", icon: "time-outline" },
	oldest: { label: "Oldest first", icon: "hourglass-outline" },
	nearest: { label: "Nearest first", icon: "navigate-outline" },
};

const QUEUED_CHANGES = {
	submit: { label: "To be submitted", result: "submitted for approval" },
	close: { label: "To be closed", result: "closed" },
	duplicate: { label: "To be closed", result: "closed as a duplicate" },
};

const MISSING_FIELD_NAMES = {
	make: "the make",
	model: "the model",
	condition: "the condition",
	photos: "a photo",
	offences: "an offence",
};

export function getQueuedChangeLabel({ type }) {
	return QUEUED_CHANGES[type].label;
}

/** `isBlocked` means that an earlier change was refused or is in conflict. */
export function describeQueuedChange({ type }, isBlocked) {
	const condition = isBlocked
		? "once you have dealt with what needs attention"
		: "as soon as it reaches the server";
	return `It will be ${QUEUED_CHANGES[type].result} ${condition}.`;
}

/** Returns "the make, a photo and an offence". */
export function formatMissingFields(fields) {
	const names = fields.map((field) => MISSING_FIELD_NAMES[field]);
	return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}

/** Returns "Reported today" or "Reported 6 days ago". */
export function describeReportAge({ createdAt }) {
	const age = formatAge(createdAt);
	return age === "Today" ? "Reported today" : `Reported ${age} ago`;
}

/** Returns "20 m away" or "Same spot". */
export function describeSeparation(position, otherPosition) {
	const metres = computeDistanceMetres(position, otherPosition);
	return metres < 5 ? "Same spot" : `${formatDistance(metres)} away`;
}

function describeInspection(report) {
	if (!report.sheet && report.offences.length === 0) return "Waiting for inspection";
	const missingFields = listMissingFields(report);
	if (missingFields.length > 0) return `Still needs ${formatMissingFields(missingFields)}`;
	return isRejected(report) ? "Sent back to be corrected" : "Ready to submit for approval";
}

function describeCollection({ collection }) {
	const destination = collection.destination ? ` and taken to ${collection.destination}` : "";
	return `Collected on ${formatDateTime(collection.occurredAt)}${destination}`;
}

const PROGRESS_DESCRIPTIONS = {
	new: describeInspection,
	inspected: describeInspection,
	submitted: () => "Waiting for an approver's decision",
	approved: ({ hold }) => (hold ? "Approved, but not to be collected" : "Waiting for a crew"),
	scheduled: () => "A crew is due to collect it",
	collected: describeCollection,
	not_found: ({ endedAt }) => `The crew didn't find it on ${formatDate(endedAt)}`,
	closed_invalid: ({ endedAt }) => `Closed without a removal on ${formatDate(endedAt)}`,
};

/** Says where the report stands and what it waits for. */
export function describeProgress(report, queuedChange) {
	if (queuedChange) return getQueuedChangeLabel(queuedChange);
	return PROGRESS_DESCRIPTIONS[report.status](report);
}
