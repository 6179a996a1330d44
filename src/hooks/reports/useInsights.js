import { useIsFocused } from "@react-navigation/native";

import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";
import { useScreenQuery } from "../useScreenQuery";
import { useShareDocument } from "../useShareDocument";
import { useArchivePages } from "./useArchivePages";

const LIST_CACHE_TIME_MS = 5 * 60 * 1000;

export function useInsights() {
	const { api } = useWorkspace();
	return useScreenQuery({ queryKey: ["insights"], queryFn: api.insights.getInsights });
}

/** An infinite query whose `data` is the reports that match the archive's `filter`. */
export function useFilteredReports(filter) {
	return useArchivePages({
		queryKey: ["filteredReports", filter],
		getFilter: () => filter,
		subscribed: useIsFocused(),
		gcTime: LIST_CACHE_TIME_MS,
	});
}

/** Returns an action whose `run({startDate, endDate})` downloads a CSV and opens the share sheet. */
export function useShareReportsCsv() {
	const { api } = useWorkspace();
	const shareDocument = useShareDocument();
	return useAction(
		(dateRange) =>
			shareDocument({
				fileName: `reports-${dateRange.startDate}-to-${dateRange.endDate}.csv`,
				mimeType: "text/csv",
				title: "Reports export",
				download: (path) => api.insights.downloadReportsCsv(dateRange, path),
			}),
		{ showsErrorToast: false },
	);
}
