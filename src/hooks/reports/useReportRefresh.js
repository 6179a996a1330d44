import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";

/** Pull to refresh. It also measures a sort by distance again, from where the user is now. */
export function useReportRefresh(sort, onSortChange) {
	const { location } = useServices();
	const { sync, sender } = useWorkspace();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function refresh() {
		const { position } = location.state.get();
		if (sort.origin && position) onSortChange({ ...sort, origin: position });
		setIsRefreshing(true);
		sender.retryNow();
		await sync.requestSync();
		setIsRefreshing(false);
	}

	return { isRefreshing, refresh };
}
