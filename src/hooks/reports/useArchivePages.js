import { useInfiniteQuery } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";

// A report that arrives between two pages shifts the offsets, which repeats a row.
function listUniqueReports({ pages }) {
	const reports = pages.flatMap((page) => page.reports);
	return [...new Map(reports.map((report) => [report.id, report])).values()];
}

/** An infinite query whose `data` is the archive's reports that match `getFilter()`. */
export function useArchivePages({ getFilter, ...queryOptions }) {
	const { api } = useWorkspace();
	return useInfiniteQuery({
		initialPageParam: 0,
		queryFn: ({ pageParam: offset }) => api.reports.searchArchive({ ...getFilter(), offset }),
		getNextPageParam: (page, pages, offset) => (page.hasMore ? offset + page.reports.length : null),
		select: listUniqueReports,
		...queryOptions,
	});
}
