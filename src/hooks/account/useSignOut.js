import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { listSendableItems } from "../../services/outbox/ordering";
import { useOutboxItems } from "../sync/useOutbox";
import { useAction } from "../useAction";
import { useUnsentWork } from "./useUnsentWork";

const ERASE_FAILED_MESSAGE = "Some data couldn't be removed from this phone.";

/** `syncFirst` sends the outbox, and signs out once nothing remains that exists only here. */
export function useSignOut() {
	const { session } = useServices();
	const { sender } = useWorkspace();
	const { hasUnsentWork } = useUnsentWork();
	const sendableItems = listSendableItems(useOutboxItems());
	const [isSyncRequested, setIsSyncRequested] = useState(false);
	const { run } = useAction(session.signOut, {
		errorMessages: { local_storage_failed: ERASE_FAILED_MESSAGE },
	});

	const finishSync = useEffectEvent(() => run({ keepsEdits: false }));
	useEffect(() => {
		if (isSyncRequested && !hasUnsentWork) finishSync();
	}, [isSyncRequested, hasUnsentWork]);

	return {
		canSync: sendableItems.length > 0,
		isSyncing: isSyncRequested && (sendableItems.length > 0 || !hasUnsentWork),
		isRetrying: isSyncRequested && sendableItems.some(({ lastError }) => lastError),
		signOut: run,
		syncFirst() {
			setIsSyncRequested(true);
			sender.retryNow();
		},
	};
}
