const LATE_COLLECTION_NOTICE_MS = 7 * 24 * 60 * 60 * 1000;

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
			collection?.isLate && (hold || now - Date.parse(endedAt) < LATE_COLLECTION_NOTICE_MS),
	);
}

/** Returns why `user` cannot make `decision` ("own_submission" or "held"), or null. */
export function findDecisionBlocker(report, user, decision) {
	if (report.submittedBy === user.id) return "own_submission";
	return decision === "approved" && report.hold ? "held" : null;
}
