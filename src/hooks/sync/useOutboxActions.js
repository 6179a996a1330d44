import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

export function useRetryItem() {
	const { outbox } = useWorkspace();
	return useAction(outbox.retryItem);
}

/** The confirmation sheet shows the action's `error`. */
export function useDiscardItem() {
	const { outbox } = useWorkspace();
	return useAction(outbox.discardItem, {
		successMessage: "Change discarded",
		showsErrorToast: false,
	});
}

/** Returns an action whose `run(payload)` queues the choice. A null payload keeps the server's. */
export function useResolveConflict(itemId) {
	const { outbox, sync } = useWorkspace();

	async function resolveConflict(payload) {
		if (payload) {
			await outbox.resolveConflict(itemId, payload);
		} else {
			await outbox.discardItem(itemId);
			sync.requestSync();
		}
	}

	return useAction(resolveConflict, { successMessage: "Choices saved" });
}
