import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

export function useOutboxItems() {
	const { outbox } = useWorkspace();
	return useSyncExternalStore(outbox.subscribe, outbox.listItems);
}

export function useReportOutboxItems(reportId) {
	const { outbox } = useWorkspace();
	return useSyncExternalStore(outbox.subscribe, () => outbox.listReportItems(reportId));
}

/** Returns the upload progress from 0 to 1 while the item is being sent, otherwise undefined. */
export function useSendProgress(itemId) {
	const { progress } = useWorkspace().sender;
	return useSyncExternalStore(progress.subscribe, () => progress.get()[itemId]);
}

/** Returns an action whose `run({type, reportId, payload, …})` queues an outbox item. */
export function useEnqueue(options) {
	const { outbox } = useWorkspace();
	return useAction(outbox.enqueue, options);
}
