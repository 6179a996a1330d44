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
	// The search does not decide which filters are shown, so that they keep their positions.
	const filters = useMemo(
		() => omitEmptyFollowUps(listFilters(user.role), reports, filter),
		[user.role, reports, filter],
	);
	const filterCounts = useMemo(
		() => countByFilter(searchResults, filters),
		[searchResults, filters],
	);
	const matches = useMemo(() => filterReports(searchResults, filter), [searchResults, filter]);

	return { reports, matches, filterCounts };
}
