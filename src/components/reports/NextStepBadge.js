import { findQueuedStatusChange } from "../../domain/actions";
import { getNoticeState } from "../../domain/notice";
import { isBeforeApproval, isRejected } from "../../domain/statuses";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { getQueuedChangeLabel } from "../../messages/reports";
import { Badge } from "../Badge";

const NOTICE_BADGES = {
	running: { label: "Under notice", icon: "time-outline", tone: "neutral" },
	expired: { label: "Recheck due", icon: "alarm-outline", tone: "warning" },
};

function findBadgeProps(report, queuedChange) {
	if (queuedChange) {
		return { label: getQueuedChangeLabel(queuedChange), icon: "checkmark", tone: "neutral" };
	}
	if (report.hold) return { label: "On hold", icon: "pause-circle", tone: "error" };
	if (isRejected(report)) return { label: "Rejected", icon: "arrow-undo", tone: "error" };
	return isBeforeApproval(report) ? NOTICE_BADGES[getNoticeState(report)] : undefined;
}

/** What the report waits for, where its status does not say so. */
export function NextStepBadge({ report }) {
	const queuedChange = findQueuedStatusChange(useReportOutboxItems(report.id));
	const badgeProps = findBadgeProps(report, queuedChange);
	return badgeProps ? <Badge {...badgeProps} /> : null;
}
