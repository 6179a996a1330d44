/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["OperationResponse"]>} OperationPromise */

export function createOperationsApi(http) {
	return {
		/** @returns {OperationPromise} */
		createOperation: (operation, key) => http.post("/operations", operation, key),
		/** @returns {OperationPromise} */
		updateOperation: (operationId, changes, key) =>
			http.patch(`/operations/${operationId}`, changes, key),
		/** @returns {OperationPromise} */
		startOperation: (operationId, key) => http.post(`/operations/${operationId}/start`, {}, key),
		/** @returns {Promise<Schemas["ReportResponse"]>} */
		recordOutcome: (reportId, outcome, key) =>
			http.post(`/reports/${reportId}/outcome`, outcome, key),
	};
}
