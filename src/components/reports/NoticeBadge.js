import { getNoticeState } from "../../domain/notice";
import { formatDate } from "../../messages/format";
import { Badge } from "../Badge";

export function NoticeBadge({ report }) {
	switch (getNoticeState(report)) {
		case "running": {
			const label = `Notice ends ${formatDate(report.notice.expiresAt)}`;
			return <Badge label={label} icon="time-outline" tone="warning" />;
		}
		case "expired":
			return <Badge label="Notice expired" icon="alarm-outline" tone="accent" />;
		case "rechecked":
			return <Badge label="Still there after notice" icon="checkmark" tone="success" />;
		default:
			return null;
	}
}
