import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useWorkspace } from "../context/SessionContext";
import { normalizeSearchText } from "../domain/search";
import { getRetentionCutoff, TERMINAL_STATUSES } from "../domain/statuses";
import { useIsOnline } from "./useSyncStatus";

const DEBOUNCE_DELAY_MS = 350;
const MIN_QUERY_LENGTH = 2;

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
	const { api } = useWorkspace();
	const isOnline = useIsOnline();
	const isTyping = useDebouncedValue(query) !== query;
	const status = filter === "all" ? undefined : filter;
	const isApplicable =
		normalizeSearchText(query).length >= MIN_QUERY_LENGTH &&
		(!status || TERMINAL_STATUSES.includes(status));

	const search = useInfiniteQuery({
		queryKey: ["archiveSearch", query, status],
		enabled: isApplicable && isOnline && !isTyping,
		initialPageParam: 0,
		queryFn: ({ pageParam: offset }) =>
			api.reports.searchArchive({ query, status, offset, endedTo: getRetentionCutoff() }),
		getNextPageParam: (page, pages, offset) => (page.hasMore ? offset + page.reports.length : null),
	});
	const reports = useMemo(
		() => search.data?.pages.flatMap((page) => page.reports) ?? [],
		[search.data],
	);

	return {
		reports,
		state: getSearchState({ isApplicable, isOnline, search }),
		loadMore: () => search.fetchNextPage(),
		retry: () => search.refetch(),
	};
}
