import { OutboxItemActions } from "../../components/sync/OutboxItemActions";
import { isItemStopped } from "../../domain/unsentWork";
import { useSendProgress } from "../../hooks/sync/useOutbox";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { describeItemState } from "../../messages/syncStatus";
import { EntryRow } from "./EntryRow";

export function OutboxItemRow({ item, report, isBlocked }) {
	const progress = useSendProgress(item.id);
	const isOnline = useIsOnline();
	const isSending = progress !== undefined;
	return (
		<EntryRow
			entry={item}
			status={describeItemState(item, { report, progress, isBlocked, isOnline })}
			needsAttention={isItemStopped(item)}
			actions={!isSending && <OutboxItemActions item={item} report={report} />}
		/>
	);
}
