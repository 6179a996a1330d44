import { useMemo } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { groupUnsentWork } from "../../domain/unsentWork";
import { NetworkError } from "../../services/errors";
import { listSendableItems } from "../../services/outbox/ordering";
import { useAction } from "../useAction";
import { useDrafts } from "./useDrafts";
import { useOutboxItems } from "./useOutbox";
import { useSyncStatus } from "./useSyncStatus";

/** Returns the outbox items, the ids of those that wait for no other, and `groupUnsentWork`. */
export function useSyncQueue() {
	const items = useOutboxItems();
	const storedDrafts = useDrafts();

	return useMemo(
		() => ({
			items,
			sendableIds: new Set(listSendableItems(items).map(({ id }) => id)),
			groups: groupUnsentWork(items, storedDrafts),
		}),
		[items, storedDrafts],
	);
}

/** Returns an action that syncs at once, and fails when the server cannot be reached. */
export function useSyncNow() {
	const { sync } = useWorkspace();
	const { syncNow } = useSyncStatus();
	return useAction(async () => {
		await syncNow();
		const { isConnected, error } = sync.state.get();
		if (!isConnected) throw new NetworkError(new Error("isConnected is false"));
		if (error) throw error;
	});
}

/** The confirmation sheet shows the action's `error`. */
export function useDiscardDraft() {
	const { drafts } = useWorkspace();
	return useAction(drafts.discardDraft, {
		successMessage: "Draft discarded",
		showsErrorToast: false,
	});
}
