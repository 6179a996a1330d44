import { useMemo, useSyncExternalStore } from "react";

import { useWorkspace } from "../context/SessionContext";
import { groupUnsentWork } from "../domain/unsentWork";
import { listSendableItems } from "../services/outbox/ordering";
import { useAction } from "./useAction";
import { useOutboxItems } from "./useOutbox";

/** Returns the outbox items, the ids of those that wait for no other, and `groupUnsentWork`. */
export function useSyncQueue() {
	const { drafts } = useWorkspace();
	const items = useOutboxItems();
	const storedDrafts = useSyncExternalStore(drafts.subscribe, drafts.listDrafts);

	return useMemo(
		() => ({
			items,
			sendableIds: new Set(listSendableItems(items).map(({ id }) => id)),
			groups: groupUnsentWork(items, storedDrafts),
		}),
		[items, storedDrafts],
	);
}

/** The confirmation sheet shows the action's `error`. */
export function useDiscardDraft() {
	const { drafts } = useWorkspace();
	return useAction(drafts.discardDraft, {
		successMessage: "Draft discarded",
		showsErrorToast: false,
	});
}
