import { isToday } from "date-fns/isToday";

import { EDITABLE_FIELDS } from "../domain/records";
import { formatFieldValue, getFieldLabel } from "./fields";
import { formatCoordinates, formatDateTime, formatTime } from "./format";

function describeField(recordType, name) {
	return {
		name,
		label: getFieldLabel(recordType, name),
		format: (value) => formatFieldValue(recordType, name, value),
	};
}

/** The fields of `extractChoiceValues`, as `{name, label, format}`, in display order. */
export const CHOICE_FIELDS = {
	sheet: EDITABLE_FIELDS.sheet.map((name) => describeField("sheet", name)),
	offence: [
		...["type", "motive", "conditions"].map((name) => describeField("offence", name)),
		{ name: "position", label: "Position", format: formatCoordinates },
		describeField("offence", "observedAt"),
	],
};

function describeSaveTime(updatedAt) {
	if (!updatedAt) return "while you were editing";
	return isToday(updatedAt) ? `at ${formatTime(updatedAt)}` : `on ${formatDateTime(updatedAt)}`;
}

export function describeConflict(updatedAt, hasDifferences = true) {
	const savedText = `A colleague saved this ${describeSaveTime(updatedAt)}`;
	return hasDifferences
		? `${savedText}. Nothing you entered is lost. Choose what to keep.`
		: `${savedText}, with the same details as yours. There is nothing to choose.`;
}

export function describeMatchingFields(fieldCount) {
	if (fieldCount === 0) return "";
	return fieldCount === 1 ? "The other field matches." : `The other ${fieldCount} fields match.`;
}
