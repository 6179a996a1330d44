import { useEffect, useState } from "react";

import { normalizeSearchText } from "../../domain/search";
import { getRetentionCutoff, TERMINAL_STATUSES } from "../../domain/statuses";
import { useIsOnline } from "../sync/useSyncStatus";
import { useArchivePages } from "./useArchivePages";

const DEBOUNCE_DELAY_MS = 350;
const MIN_QUERY_LENGTH = 2;
const NO_REPORTS = [];

function useDebouncedValue(value) {
	const [debouncedValue, setDebouncedValue] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
		return () => clearTimeout(timer);
	}, [value]);
	return debouncedValue;
}

function getSearchState({ isApplicable, isOnline, search }) {
	if (!isApplicable) return "inactive";
	if (!isOnline) return "offline";
	if (search.isPending || search.isFetching) return "searching";
	if (search.isError) return "failed";
	return search.hasNextPage ? "hasMore" : "complete";
}

/**
 * Searches the cases that ended too long ago to be on the phone.
 * `state` is "inactive", "offline", "searching", "failed", "hasMore" or "complete".
 */
export function useArchiveSearch(query, filter) {
	const isOnline = useIsOnline();
	const isTyping = useDebouncedValue(query) !== query;
	const status = filter === "all" ? undefined : filter;
	const isApplicable =
		normalizeSearchText(query).length >= MIN_QUERY_LENGTH &&
		(!status || TERMINAL_STATUSES.includes(status));

	const search = useArchivePages({
		queryKey: ["archiveSearch", query, status],
		enabled: isApplicable && isOnline && !isTyping,
		getFilter: () => ({ query, status, endedTo: getRetentionCutoff() }),
	});

	return {
		reports: search.data ?? NO_REPORTS,
		state: getSearchState({ isApplicable, isOnline, search }),
		loadMore: () => search.fetchNextPage(),
		retry: () => search.refetch(),
	};
}
