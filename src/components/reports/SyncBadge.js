import { isItemStopped } from "../../domain/unsentWork";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

function describeItems(items) {
	if (items.some(isItemStopped)) {
		return { label: "Needs attention", icon: "alert-circle-outline", color: "error" };
	}
	if (items.length > 0) {
		return { label: `${items.length} pending`, icon: "cloud-upload-outline", color: "warning" };
	}
	return { label: "Synced", icon: "cloud-done-outline", color: "textSecondary" };
}

export function SyncBadge({ reportId }) {
	const items = useReportOutboxItems(reportId);
	const { label, icon, color } = describeItems(items);
	return (
		<Row gap="xs">
			<Icon name={icon} size={15} color={color} />
			<AppText variant={items.length > 0 ? "secondaryStrong" : "secondary"} color={color}>
				{label}
			</AppText>
		</Row>
	);
}
