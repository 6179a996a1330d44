import { listPhotos } from "./media";

/** Returns what submission still needs. A queued photo counts, because Submit is sent after it. */
export function listMissingFields(report) {
	const isPresentByField = {
		make: Boolean(report.sheet?.make?.trim()),
		model: Boolean(report.sheet?.model?.trim()),
		condition: Boolean(report.sheet?.condition),
		photos: listPhotos(report, "inspection").length > 0,
		offences: report.offences.length > 0,
	};
	return Object.keys(isPresentByField).filter((field) => !isPresentByField[field]);
}
