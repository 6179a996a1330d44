import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { useIsOnline } from "../sync/useSyncStatus";

/**
 * Returns a query whose `data` is the cached events, oldest first, refreshed when `report` changes.
 * `isOutdated` means that the report has changed since they were cached.
 */
export function useHistory({ id, version }) {
	const { store, refreshHistory } = useWorkspace();
	const isOnline = useIsOnline();
	const { histories } = store;
	const history = useSyncExternalStore(histories.subscribe, () => histories.getRecord(id));
	const { isError, isFetching, error, refetch } = useQuery({
		queryKey: ["history", id, version, isOnline],
		queryFn: () => refreshHistory(id).then(() => null),
	});
	const isOutdated = history !== null && history.reportVersion < version;
	return { data: history?.events, isOutdated, isError, isFetching, error, refetch };
}
