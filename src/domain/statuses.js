export const REPORT_STATUSES = [
	"new",
	"inspected",
	"submitted",
	"approved",
	"scheduled",
	"collected",
	"not_found",
	"closed_invalid",
];

export const OPERATOR_STATUSES = ["approved", "scheduled", "collected", "not_found"];

export const TERMINAL_STATUSES = ["collected", "not_found", "closed_invalid"];
export const OPEN_STATUSES = REPORT_STATUSES.filter(
	(status) => !TERMINAL_STATUSES.includes(status),
);

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function isReportOpen(report) {
	return !TERMINAL_STATUSES.includes(report.status);
}

export function isEvidenceEditable(report) {
	return report.status === "new" || report.status === "inspected";
}

/** Whether an approver sent the report back, and it has not been submitted or closed since. */
export function isRejected(report) {
	return report.approval?.decision === "rejected" && isEvidenceEditable(report);
}

export function isBeforeApproval(report) {
	return isEvidenceEditable(report) || report.status === "submitted";
}

export function isAwaitingCollection(report) {
	return report.status === "approved" || report.status === "scheduled";
}

export function isOperationOpen(operation) {
	return operation.status === "planned" || operation.status === "in_progress";
}

/** Whether a report or an operation is open or ended in the last 30 days. */
export function isWithinRetention(record) {
	return !record.endedAt || Date.now() - Date.parse(record.endedAt) < RETENTION_MS;
}

/** Returns the instant before which a report must have ended to be absent from the phone. */
export function getRetentionCutoff() {
	return new Date(Date.now() - RETENTION_MS).toISOString();
}
