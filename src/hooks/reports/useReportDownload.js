import { useQuery } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";
import { useReport } from "./useReports";

/** Returns `{report, error, retry}`, and downloads a report that is not on the phone. */
export function useReportDownload(reportId) {
	const { api, store } = useWorkspace();
	const report = useReport(reportId);
	const { error, isFetching, refetch } = useQuery({
		queryKey: ["reportDownload", reportId],
		enabled: report === null,
		async queryFn() {
			await store.putReport(await api.reports.getReport(reportId));
			return null;
		},
	});
	return { report, error: isFetching ? null : error, retry: refetch };
}
