import isEqual from "fast-deep-equal";

import { listPlateMatches } from "./duplicates";
import { isReportOpen } from "./statuses";

const LATE_COLLECTION_VISIBILITY_MS = 7 * 24 * 60 * 60 * 1000;
const BLANK_HOLD_FIELDS = { hold: null, updatedAt: null, version: null };

/** Returns the submitted reports, the longest waiting first. */
export function listApprovalQueue(reports) {
	return reports
		.filter(({ status }) => status === "submitted")
		.sort((a, b) => Date.parse(a.submittedAt) - Date.parse(b.submittedAt));
}

/** Returns the late collections of the last 7 days, and older ones whose hold is still in place. */
export function listLateCollections(reports, now = Date.now()) {
	return reports.filter(
		({ collection, hold, endedAt }) =>
			collection?.isLate && (hold || now - Date.parse(endedAt) < LATE_COLLECTION_VISIBILITY_MS),
	);
}

/** Returns another open report that has `report`'s plate and a hold, or null. */
export function findHeldDuplicate(report, reports) {
	const heldReports = reports.filter(({ hold }) => hold);
	return listPlateMatches(report, heldReports).find(isReportOpen) ?? null;
}

/** Returns why `user` cannot make `decision` ("own_submission", "held" or "plate_held"), or null. */
export function findDecisionBlocker({ report, heldDuplicate, user, decision }) {
	if (report.submittedBy === user.id) return "own_submission";
	if (decision === "rejected") return null;
	if (report.hold) return "held";
	return heldDuplicate ? "plate_held" : null;
}

/** Returns the first case after `report` in the queue that `user` can approve, or null. */
export function findNextCase(report, reports, user) {
	const isNext = (other) =>
		other.id !== report.id &&
		Date.parse(other.submittedAt) >= Date.parse(report.submittedAt) &&
		!findDecisionBlocker({
			report: other,
			heldDuplicate: findHeldDuplicate(other, reports),
			user,
			decision: "approved",
		});
	return listApprovalQueue(reports).find(isNext) ?? null;
}

/** Whether two versions of a report differ in nothing but their hold. */
export function hasSameEvidence(report, otherReport) {
	return isEqual({ ...report, ...BLANK_HOLD_FIELDS }, { ...otherReport, ...BLANK_HOLD_FIELDS });
}
