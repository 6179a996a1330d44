import { computeDistanceMetres } from "../domain/geo";
import { listMissingFields } from "../domain/submission";
import { formatAge, formatDate, formatDateTime, formatDistance } from "./format";
import { STATUS_OPTIONS } from "./options";

export const FILTER_OPTIONS = {
	all: { label: "All" },
	...STATUS_OPTIONS,
	recheck: { label: "Due for recheck" },
	hold: { label: "On hold" },
};

export const SORT_OPTIONS = {
	newest: { label: "Newest first", icon: "time-outline" },
	oldest: { label: "Oldest first", icon: "hourglass-outline" },
	nearest: { label: "Nearest first", icon: "navigate-outline" },
};

export const QUEUED_CHANGE_MESSAGES = {
	submit: "It will be submitted for approval as soon as it reaches the server.",
	close: "It will be closed as soon as it reaches the server.",
	duplicate: "It will be closed as a duplicate as soon as it reaches the server.",
};

const MISSING_FIELD_NAMES = {
	make: "the make",
	model: "the model",
	condition: "the condition",
	photos: "a photo",
	offences: "an offence",
};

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
	if (missingFields.length === 0) return "Ready to submit for approval";
	return `Still needs ${formatMissingFields(missingFields)}`;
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
export function describeProgress(report) {
	return PROGRESS_DESCRIPTIONS[report.status](report);
}
