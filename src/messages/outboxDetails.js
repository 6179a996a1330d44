import { EDITABLE_FIELDS } from "../domain/records";
import { describeStrokes } from "./drawing";
import { formatFieldValue, getFieldLabel } from "./fields";
import { formatDateTime } from "./format";
import { CLOSE_REASON_OPTIONS, COLLECTION_FAILURE_OPTIONS } from "./options";

function listRecordDetails(recordType) {
	return (payload) =>
		EDITABLE_FIELDS[recordType].map((name) => [
			getFieldLabel(recordType, name),
			payload[name] === "" ? null : formatFieldValue(recordType, name, payload[name]),
		]);
}

const DETAILS_BY_TYPE = {
	sheet: listRecordDetails("sheet"),
	offence: listRecordDetails("offence"),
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
