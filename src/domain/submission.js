import { listInspectionMedia, listPhotos } from "./media";

/** Whether any part of an inspection has been recorded. */
export function hasEvidence(report) {
	const { sheet, drawing, offences } = report;
	return Boolean(sheet || drawing) || offences.length + listInspectionMedia(report).length > 0;
}

function listAbsentFields(isPresentByField) {
	return Object.keys(isPresentByField).filter((field) => !isPresentByField[field]);
}

/** Returns what submission still needs of `sheet`, which is a record, form values or null. */
export function listMissingSheetFields(sheet) {
	return listAbsentFields({
		make: sheet?.make?.trim(),
		model: sheet?.model?.trim(),
		condition: sheet?.condition,
	});
}

/** Returns what it needs besides the sheet. A queued photo counts: Submit is sent after it. */
export function listMissingEvidence(report) {
	return listAbsentFields({
		photos: listPhotos(report, "inspection").length > 0,
		offences: report.offences.length > 0,
	});
}

export function listMissingFields(report) {
	return [...listMissingSheetFields(report.sheet), ...listMissingEvidence(report)];
}
