import { useSyncExternalStore } from "react";

import { useWorkspace } from "../context/SessionContext";
import { isItemStopped } from "../domain/unsentWork";

/** Returns, by tab name, the number of things that wait for the user. */
export function useTabBadgeCounts() {
	const { store, outbox } = useWorkspace();
	const submittedCount = useSyncExternalStore(
		store.reports.subscribe,
		() => store.reports.listRecords().filter(({ status }) => status === "submitted").length,
	);
	const stoppedCount = useSyncExternalStore(
		outbox.subscribe,
		() => outbox.listItems().filter(isItemStopped).length,
	);
	return { Approvals: submittedCount, Settings: stoppedCount };
}
