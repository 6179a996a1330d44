import { findQueuedStatusChange } from "../../domain/actions";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { STATUS_OPTIONS } from "../../messages/options";
import { Callout } from "../feedback/Callout";

/** Says why the report takes no more edits, followed by `message`. */
export function ReadOnlyCallout({ report, message }) {
	const queuedItem = findQueuedStatusChange(useReportOutboxItems(report.id));
	const title = queuedItem
		? `This report is waiting to be ${queuedItem.type === "submit" ? "submitted" : "closed"}`
		: `This report is now marked as ${STATUS_OPTIONS[report.status].label.toLowerCase()}`;
	return <Callout tone="warning" icon="lock-closed" title={title} message={message} />;
}
