/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createInsightsApi(http) {
	return {
		/** @returns {Promise<Schemas["InsightsResponse"]>} */
		getInsights: () => http.get("/insights"),
		downloadReportsCsv: ({ startDate, endDate }, path) =>
			http.download(`/exports/reports.csv?startDate=${startDate}&endDate=${endDate}`, path),
		downloadCaseFile: (reportId, path) => http.download(`/reports/${reportId}/case-file`, path),
	};
}
