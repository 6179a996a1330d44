import { isBeforeApproval } from "./statuses";

/** Returns "none", "running", "expired" or "rechecked". */
export function getNoticeState(report, now = new Date()) {
	if (!report.notice) return "none";
	const expiresAt = new Date(report.notice.expiresAt);
	if (expiresAt > now) return "running";
	const isRechecked = report.reinspection && new Date(report.reinspection.observedAt) >= expiresAt;
	return isRechecked ? "rechecked" : "expired";
}

export function isDueForRecheck(report, now = new Date()) {
	return isBeforeApproval(report) && getNoticeState(report, now) === "expired";
}
