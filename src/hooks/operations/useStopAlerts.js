import { useIsMutating } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { listStopAlerts } from "../../domain/stopAlerts";
import { listWatchedStops, unwatchStops, watchPendingStops } from "../../services/watchedStops";
import { useSyncStatus } from "../sync/useSyncStatus";
import { useOperations } from "./useOperations";
import { SAVE_OPERATION_MUTATION_KEY } from "./useSaveOperation";

function getAlertKey({ operationId, reportId, stop }) {
	return `${operationId}:${reportId}:${stop.updatedAt}`;
}

/** Returns the stops that were held, removed or cancelled since this phone showed them as pending. */
export function useStopAlerts() {
	const { store } = useWorkspace();
	const operations = useOperations();
	const { syncedAt } = useSyncStatus();
	const watchedStops = useSyncExternalStore(store.singletons.subscribe, () =>
		listWatchedStops(store),
	);
	const isSaving = useIsMutating({ mutationKey: SAVE_OPERATION_MUTATION_KEY }) > 0;
	const [acknowledgedKeys, setAcknowledgedKeys] = useState([]);

	useEffect(() => {
		// A failed write is repeated after the next sync.
		watchPendingStops(store).catch(() => {});
	}, [store, operations, syncedAt]);

	// A delta can bring the user's own removal before the response that identifies it as theirs.
	const alerts = listStopAlerts(watchedStops, operations)
		.filter(({ stop }) => stop.state === "held" || !isSaving)
		.filter((alert) => !acknowledgedKeys.includes(getAlertKey(alert)));

	function acknowledgeAlerts() {
		setAcknowledgedKeys([...acknowledgedKeys, ...alerts.map(getAlertKey)]);
		// If the write fails, the alert is shown again at the next launch.
		unwatchStops(store, alerts).catch(() => {});
	}

	return { alerts, acknowledgeAlerts };
}
