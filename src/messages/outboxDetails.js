import { CHOICE_FIELDS } from "./conflicts";
import { describeStrokes } from "./drawing";
import { formatDateTime } from "./format";
import { CLOSE_REASON_OPTIONS, COLLECTION_FAILURE_OPTIONS } from "./options";

function listFieldDetails(fields, values) {
	return fields.map(({ name, label, format }) => [label, values[name] && format(values[name])]);
}

const DETAILS_BY_TYPE = {
	sheet: (payload) => listFieldDetails(CHOICE_FIELDS.sheet, payload),
	// A queued offence has `lat` and `lng`; a draft has `position`, which may be null.
	offence: ({ lat, lng, ...values }) =>
		listFieldDetails(CHOICE_FIELDS.offence, { position: { lat, lng }, ...values }),
	drawing: ({ strokes }) => [["Marks", describeStrokes(strokes)]],
	notice: ({ placedAt }) => [["Placed", formatDateTime(placedAt)]],
	reinspection: ({ observedAt }) => [["Still there on", formatDateTime(observedAt)]],
	close: ({ reasonCode, note }) => [
		["Reason", CLOSE_REASON_OPTIONS[reasonCode].label],
		["Note", note],
	],
	outcome: ({ occurredAt, destination, reasonCode, note }) => [
		["When", occurredAt && formatDateTime(occurredAt)],
		["Taken to", destination],
		["Reason", COLLECTION_FAILURE_OPTIONS[reasonCode]?.label],
		["Note", note],
	],
};

/** Returns `{label, text}` for each value that the user entered in an outbox item or a draft. */
export function listEnteredDetails({ type, payload }) {
	const details = DETAILS_BY_TYPE[type]?.(payload) ?? [];
	return details.filter(([, text]) => text).map(([label, text]) => ({ label, text }));
}
