import { useMemo } from "react";

import { useSession } from "../../context/SessionContext";
import {
	countByFilter,
	filterReports,
	listFilters,
	omitEmptyFollowUps,
	sortReports,
} from "../../domain/reportList";
import { searchReports } from "../../domain/search";
import { useFocusedReports } from "./useFocusedReports";

/**
 * Returns every report, the ordered `matches` of the criteria, and `filterCounts`: for each of the
 * user's filters, the number of search results that it would show.
 */
export function useReportList({ query, filter, sort }) {
	const { user } = useSession();
	const reports = useFocusedReports();

	const sortedReports = useMemo(() => sortReports(reports, sort), [reports, sort]);
	const searchResults = useMemo(() => searchReports(sortedReports, query), [sortedReports, query]);
	const filterCounts = useMemo(
		() => countByFilter(searchResults, listFilters(user.role)),
		[searchResults, user.role],
	);
	const matches = useMemo(() => filterReports(searchResults, filter), [searchResults, filter]);

	return { reports, matches, filterCounts: omitEmptyFollowUps(filterCounts, filter) };
}
