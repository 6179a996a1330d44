export const MAX_TEXT_LENGTH = 4000;
export const MAX_SHORT_TEXT_LENGTH = 200;

/** The fields that a user edits in each versioned record, in display order. */
export const EDITABLE_FIELDS = {
	sheet: [
		"plate",
		"make",
		"model",
		"colour",
		"type",
		"condition",
		"valueBand",
		"vin",
		"recoveryFlags",
		"notes",
	],
	offence: ["type", "motive", "conditions", "lat", "lng", "observedAt"],
	drawing: ["vehicleType", "strokes", "imageId"],
	operation: ["date", "windowStart", "windowEnd", "truckLabel", "crewNote", "reportIds"],
};

export const EMPTY_SHEET = {
	plate: null,
	make: "",
	model: "",
	colour: "",
	type: "car",
	condition: null,
	valueBand: null,
	vin: null,
	recoveryFlags: [],
	notes: "",
};

/**
 * Identifies what an outbox item or a draft edits.
 * `recordId` distinguishes records of which a report has several, such as offences.
 */
export function getRecordKey({ type, reportId, operationId, recordId }) {
	return [type, reportId ?? operationId, recordId].filter(Boolean).join(":");
}

/** The inverse of `getRecordKey` for a record of a report. */
export function parseRecordKey(key) {
	const [type, reportId, recordId] = key.split(":");
	return { type, reportId, recordId };
}

/** Returns the sheet, offence or drawing of `report` that a record reference names, or null. */
export function findEmbeddedRecord(report, { type, recordId }) {
	if (type === "offence") return report.offences.find(({ id }) => id === recordId) ?? null;
	return report[type] ?? null;
}
