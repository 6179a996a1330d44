import { isEvidenceEditable } from "../../domain/statuses";
import { isItemStopped } from "../../domain/unsentWork";
import { useReportDrafts } from "../../hooks/sync/useDrafts";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

const SYNCED = { label: "Synced", icon: "cloud-done-outline", color: "textSecondary" };

function describeUnsentWork(items, hasDraft) {
	if (items.some(isItemStopped)) {
		return { label: "Needs attention", icon: "alert-circle-outline", color: "error" };
	}
	if (items.length > 0) {
		return { label: `${items.length} pending`, icon: "cloud-upload-outline", color: "warning" };
	}
	return hasDraft ? { label: "Unsaved draft", icon: "create-outline", color: "warning" } : null;
}

export function SyncBadge({ report }) {
	const items = useReportOutboxItems(report.id);
	const drafts = useReportDrafts(report.id);
	const unsentWork = describeUnsentWork(items, drafts.length > 0 && isEvidenceEditable(report));
	const { label, icon, color } = unsentWork ?? SYNCED;
	return (
		<Row gap="xs">
			<Icon name={icon} size={15} color={color} />
			<AppText variant={unsentWork ? "secondaryStrong" : "secondary"} color={color}>
				{label}
			</AppText>
		</Row>
	);
}
