import { isItemStopped } from "../../domain/unsentWork";
import { useDrafts } from "../sync/useDrafts";
import { useOutboxItems } from "../sync/useOutbox";

/** Counts what exists only on this phone. */
export function useUnsentWork() {
	const items = useOutboxItems();
	const draftCount = useDrafts().length;
	return {
		draftCount,
		itemCount: items.length,
		stoppedCount: items.filter(isItemStopped).length,
		hasUnsentWork: items.length + draftCount > 0,
	};
}
