import { parseISO } from "date-fns/parseISO";

import { EDITABLE_FIELDS } from "../domain/records";
import { formatFieldValue, getFieldLabel } from "./fields";
import { formatDate, formatDateTime } from "./format";
import {
	CLOSE_REASON_OPTIONS,
	COLLECTION_FAILURE_OPTIONS,
	HOLD_REASON_OPTIONS,
	STATUS_OPTIONS,
} from "./options";

const ACTOR_NAMES = {
	agent: "An agent",
	approver: "An approver",
	operator: "An operator",
	admin: "An administrator",
	citizen: "A resident",
	system: "Kerbline",
};

const UNSCHEDULING_CAUSES = {
	held: "The vehicle was put on hold",
	cancelled: "The operation was cancelled",
};

function listChanges(recordType, diff) {
	return EDITABLE_FIELDS[recordType]
		.filter((name) => name in diff && name !== "lat" && name !== "lng")
		.map((name) => ({
			label: getFieldLabel(recordType, name),
			from: formatFieldValue(recordType, name, diff[name].from),
			to: formatFieldValue(recordType, name, diff[name].to),
		}));
}

function formatChangeAction({ label, from, to }) {
	if (!to) return `cleared ${label}`;
	return from ? `changed ${label} from ${from} to ${to}` : `set ${label} to ${to}`;
}

function formatChangeFact({ label, from, to }) {
	if (!to) return `${label}: cleared (was ${from})`;
	return from ? `${label}: ${to} (was ${from})` : `${label}: ${to}`;
}

function describeSheetSave({ diff }) {
	const changes = listChanges("sheet", diff);
	if (changes.length === 1 && !diff.notes) return { action: formatChangeAction(changes[0]) };
	return { action: "saved the vehicle sheet", facts: changes.map(formatChangeFact) };
}

function listOffenceFacts(diff) {
	return listChanges("offence", diff).map(formatChangeFact);
}

function describeHold(reasonCode) {
	return reasonCode && `Hold: ${HOLD_REASON_OPTIONS[reasonCode].label}`;
}

function listOutcomeFacts({ occurredAt, destination }) {
	return [`On site ${formatDateTime(occurredAt)}`, destination && `Taken to ${destination}`];
}

const getStatusAppearance = (status) => ({ icon: STATUS_OPTIONS[status].icon, tone: status });

/** By event type: its icon and tone, and `describe(event)`, which returns `{action, facts?}`. */
const EVENT_TYPES = {
	report_created: {
		...getStatusAppearance("new"),
		describe: ({ details }) => ({
			action:
				details.source === "field" ? "reported the vehicle in the field" : "reported the vehicle",
		}),
	},
	position_corrected: {
		icon: "location",
		describe: ({ diff }) => ({
			action: diff.lat || diff.lng ? "corrected the position" : "corrected the address",
			facts: [diff.address && formatChangeFact({ label: "Address", ...diff.address })],
		}),
	},
	citizen_comment: { icon: "chatbubble", describe: () => ({ action: "commented" }) },
	sheet_saved: { icon: "car", describe: describeSheetSave },
	offence_added: {
		icon: "document-text",
		describe: ({ diff }) => ({ action: "recorded an offence", facts: listOffenceFacts(diff) }),
	},
	offence_updated: {
		icon: "document-text",
		describe: ({ diff }) => ({
			action: "updated an offence",
			facts: [...listOffenceFacts(diff), (diff.lat || diff.lng) && "Its position was moved"],
		}),
	},
	drawing_saved: {
		icon: "brush",
		describe: ({ details }) => ({
			action: details.strokeCount === 0 ? "cleared the damage drawing" : "drew the damage",
		}),
	},
	media_added: {
		icon: "camera",
		describe: ({ details }) => ({ action: `added a ${details.kind}` }),
	},
	media_removed: {
		icon: "trash",
		describe: ({ details }) => ({ action: `removed a ${details.kind}` }),
	},
	notice_placed: {
		icon: "newspaper",
		tone: "warning",
		describe: ({ details }) => ({
			action: "placed a notice on the vehicle",
			facts: [`From ${formatDate(details.placedAt)} to ${formatDate(details.expiresAt)}`],
		}),
	},
	reinspected: {
		icon: "eye",
		describe: ({ details }) => ({
			action: "found the vehicle still there",
			facts: [`Seen ${formatDateTime(details.observedAt)}`],
		}),
	},
	hold_placed: {
		icon: "pause-circle",
		tone: "error",
		describe: ({ details }) => ({
			action: "put the vehicle on hold",
			facts: [HOLD_REASON_OPTIONS[details.reasonCode].label],
		}),
	},
	hold_released: {
		icon: "play-circle",
		tone: "success",
		describe: () => ({ action: "released the hold" }),
	},
	duplicate_linked: {
		icon: "copy",
		describe: ({ details }) => ({
			action: details.duplicateId
				? `linked report ${details.referenceNumber} as a duplicate of this one`
				: `made report ${details.referenceNumber} the main report`,
		}),
	},
	inspected: {
		...getStatusAppearance("inspected"),
		describe: () => ({ action: "inspected the vehicle" }),
	},
	submitted: {
		...getStatusAppearance("submitted"),
		describe: () => ({ action: "submitted the report for approval" }),
	},
	approved: {
		...getStatusAppearance("approved"),
		describe: ({ details: { noticeExpiresAt } }) => ({
			action: "approved collection",
			facts: [noticeExpiresAt && `The notice was running until ${formatDate(noticeExpiresAt)}`],
		}),
	},
	rejected: {
		icon: "arrow-undo",
		tone: "error",
		describe: () => ({ action: "rejected the report" }),
	},
	approval_withdrawn: {
		icon: "arrow-undo",
		tone: "error",
		describe: () => ({ action: "withdrew the approval" }),
	},
	closed: {
		...getStatusAppearance("closed_invalid"),
		describe: ({ details }) => ({
			action: details.duplicateOfId
				? `closed the report as a duplicate of ${details.referenceNumber}`
				: "closed the report",
			facts: [
				!details.duplicateOfId && CLOSE_REASON_OPTIONS[details.reasonCode].label,
				describeHold(details.holdReasonCode),
			],
		}),
	},
	scheduled: {
		...getStatusAppearance("scheduled"),
		describe: ({ details }) => ({
			action: `scheduled collection for ${formatDate(parseISO(details.date))}`,
		}),
	},
	unscheduled: {
		icon: "calendar-clear",
		describe: ({ details }) => ({
			action: "took the vehicle off its operation",
			facts: [UNSCHEDULING_CAUSES[details.stopState]],
		}),
	},
	collection_failed: {
		icon: "warning",
		tone: "warning",
		describe: ({ details }) => ({
			action: "could not collect the vehicle",
			facts: [COLLECTION_FAILURE_OPTIONS[details.reasonCode].label, ...listOutcomeFacts(details)],
		}),
	},
	collected: {
		...getStatusAppearance("collected"),
		describe: ({ details }) => ({
			action: "collected the vehicle",
			facts: listOutcomeFacts(details),
		}),
	},
	collected_late: {
		icon: "alert-circle",
		tone: "warning",
		describe: ({ details }) => ({
			action: "collected the vehicle after it had left the operation",
			facts: [...listOutcomeFacts(details), describeHold(details.holdReasonCode)],
		}),
	},
	not_found: {
		...getStatusAppearance("not_found"),
		describe: ({ details }) => ({
			action: "did not find the vehicle",
			facts: listOutcomeFacts(details),
		}),
	},
};

// The server can be newer than the app on a phone.
const UNKNOWN_EVENT_TYPE = { icon: "create", describe: () => ({ action: "updated the report" }) };

/** Returns `{icon, tone, sentence, facts, quote}`. `quote` is text that the actor wrote, or null. */
export function describeEvent(event) {
	const { icon, tone = "neutral", describe } = EVENT_TYPES[event.type] ?? UNKNOWN_EVENT_TYPE;
	const { action, facts = [] } = describe(event);
	return {
		icon,
		tone,
		sentence: `${ACTOR_NAMES[event.actorRole]} ${action}`,
		facts: facts.filter(Boolean),
		quote: event.details.note || event.details.text || null,
	};
}
