/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["ReportResponse"]>} ReportPromise */

export function createInspectionsApi(http) {
	return {
		/** @returns {Promise<Schemas["SavedSheetResponse"]>} */
		saveSheet: (reportId, sheet, key) => http.put(`/reports/${reportId}/sheet`, sheet, key),
		/** @returns {Promise<Schemas["SavedOffenceResponse"]>} */
		addOffence: (reportId, offence, key) =>
			http.post(`/reports/${reportId}/offences`, offence, key),
		/** @returns {Promise<Schemas["SavedOffenceResponse"]>} */
		updateOffence: (reportId, offence, key) =>
			http.put(`/reports/${reportId}/offences/${offence.id}`, offence, key),
		/** @returns {Promise<Schemas["SavedDrawingResponse"]>} */
		saveDrawing: (reportId, drawing, key) => http.put(`/reports/${reportId}/drawing`, drawing, key),
		/** @returns {ReportPromise} */
		placeNotice: (reportId, notice, key) => http.post(`/reports/${reportId}/notice`, notice, key),
		/** @returns {ReportPromise} */
		recordReinspection: (reportId, reinspection, key) =>
			http.post(`/reports/${reportId}/reinspection`, reinspection, key),
		/** @returns {ReportPromise} */
		submitReport: (reportId, key) => http.post(`/reports/${reportId}/submit`, {}, key),
		/** @returns {ReportPromise} */
		decideReport: (reportId, decision, key) =>
			http.post(`/reports/${reportId}/decision`, decision, key),
	};
}
