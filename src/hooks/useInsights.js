import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";

import { useWorkspace } from "../context/SessionContext";
import { useAction } from "./useAction";
import { useScreenQuery } from "./useScreenQuery";
import { useShareDocument } from "./useShareDocument";

const LIST_CACHE_TIME_MS = 5 * 60 * 1000;

export function useInsights() {
	const { api } = useWorkspace();
	return useScreenQuery({ queryKey: ["insights"], queryFn: api.insights.getInsights });
}

// A report that arrives between two pages shifts the offsets, which repeats a row.
function listUniqueReports({ pages }) {
	const reports = pages.flatMap((page) => page.reports);
	return [...new Map(reports.map((report) => [report.id, report])).values()];
}

/** An infinite query whose `data` is the reports that match the archive's `filter`. */
export function useFilteredReports(filter) {
	const { api } = useWorkspace();
	return useInfiniteQuery({
		queryKey: ["filteredReports", filter],
		initialPageParam: 0,
		queryFn: ({ pageParam: offset }) => api.reports.searchArchive({ ...filter, offset }),
		getNextPageParam: (page, pages, offset) => (page.hasMore ? offset + page.reports.length : null),
		select: listUniqueReports,
		subscribed: useIsFocused(),
		gcTime: LIST_CACHE_TIME_MS,
	});
}

/** Returns an action whose `run({startDate, endDate})` downloads a CSV and opens the share sheet. */
export function useShareReportsCsv() {
	const { api } = useWorkspace();
	const shareDocument = useShareDocument();
	return useAction((dateRange) =>
		shareDocument({
			fileName: `reports-${dateRange.startDate}-to-${dateRange.endDate}.csv`,
			mimeType: "text/csv",
			title: "Reports export",
			download: (path) => api.insights.downloadReportsCsv(dateRange, path),
		}),
	);
}
