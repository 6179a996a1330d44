/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["ReportResponse"]>} ReportPromise */

export function createReportsApi(http) {
	return {
		/** @returns {Promise<Schemas["DeltaResponse"]>} */
		getDelta: (cursor) => http.get("/reports", { since: cursor }),
		openEventStream: (signal) => http.openStream("/events", signal),
		/** @returns {ReportPromise} */
		getReport: (reportId) => http.get(`/reports/${reportId}`),
		/** @returns {Promise<Schemas["HistoryEventResponse"][]>} */
		getHistory: (reportId) => http.get(`/reports/${reportId}/history`),
		/** @returns {ReportPromise} */
		createReport: (position, key) => http.post("/reports", position, key),
		/** @returns {ReportPromise} */
		correctPosition: (reportId, request, key) => http.patch(`/reports/${reportId}`, request, key),
		/** @returns {ReportPromise} */
		closeReport: (reportId, request, key) => http.post(`/reports/${reportId}/close`, request, key),
		/** @returns {ReportPromise} */
		closeDuplicate: (reportId, request, key) =>
			http.post(`/reports/${reportId}/duplicate`, request, key),
		/** @returns {ReportPromise} */
		placeHold: (reportId, request, key) => http.post(`/reports/${reportId}/hold`, request, key),
		/** @returns {ReportPromise} */
		releaseHold: (reportId, key) => http.delete(`/reports/${reportId}/hold`, key),
		/** @returns {ReportPromise} */
		withdrawApproval: (reportId, request, key) =>
			http.post(`/reports/${reportId}/withdraw-approval`, request, key),
		/** @returns {Promise<Schemas["RelatedReportsResponse"]>} */
		listRelatedReports: (params) => http.get("/related-reports", params),
		/** @returns {Promise<Schemas["ArchiveResponse"]>} */
		searchArchive: (params) => http.get("/archive", params),
	};
}
