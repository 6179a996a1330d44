import { computeDistanceMetres, sortByDistance } from "./geo";
import { isReportOpen } from "./statuses";

export const NEARBY_RADIUS_METRES = 50;

const METRES_PER_DEGREE = 111000;
const PLACEHOLDER_KEY_PATTERN =
	/^(X*|0+|NA|NIL|NONE|NULL|UNK|UNKNOWN|NOTKNOWN|MISSING|UNREADABLE|ILLEGIBLE|NOTVISIBLE|NOPLATES?|NOTAGS?|NOREG)$/;

const plateKeyBySheet = new WeakMap();

/** Returns the form in which plates are compared, or null when `plate` identifies no vehicle. */
export function computePlateKey(plate) {
	if (!plate) return null;
	const key = plate
		.toUpperCase()
		.normalize("NFC")
		.replace(/[^\p{L}\p{N}]/gu, "");
	return PLACEHOLDER_KEY_PATTERN.test(key) ? null : key;
}

function getPlateKey({ sheet }) {
	if (!sheet) return null;
	if (!plateKeyBySheet.has(sheet)) plateKeyBySheet.set(sheet, computePlateKey(sheet.plate));
	return plateKeyBySheet.get(sheet);
}

/** Returns the other `reports` that have `report`'s plate. */
export function listPlateMatches(report, reports) {
	const plateKey = getPlateKey(report);
	if (!plateKey) return [];
	return reports.filter((other) => other.id !== report.id && getPlateKey(other) === plateKey);
}

/** Returns the open reports within NEARBY_RADIUS_METRES of `position`, nearest first. */
export function listNearbyReports(reports, position) {
	// The latitude alone rules out most reports, without trigonometry.
	const isNearby = (report) =>
		Math.abs(report.lat - position.lat) * METRES_PER_DEGREE <= NEARBY_RADIUS_METRES &&
		computeDistanceMetres(position, report) <= NEARBY_RADIUS_METRES;
	return sortByDistance(reports.filter(isNearby).filter(isReportOpen), position);
}

/** Sorts the other `reports` that may be about `report`'s vehicle. None is in two lists. */
export function findRelatedReports(report, reports) {
	const others = reports.filter(({ id }) => id !== report.id);
	const plateMatches = listPlateMatches(report, reports);
	const nearby = isReportOpen(report) ? listNearbyReports(others, report) : [];
	return {
		samePlate: plateMatches.filter(isReportOpen),
		nearby: nearby.filter((other) => !plateMatches.includes(other)),
		earlierCases: plateMatches.filter((other) => !isReportOpen(other)),
	};
}

/** Closing ends a hold, so a held report can only be linked to a main report that is also held. */
export function canLinkDuplicate(report, mainReport) {
	return isReportOpen(mainReport) && (!report.hold || Boolean(mainReport.hold));
}
