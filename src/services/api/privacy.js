/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["DeletionRequestResponse"]} DeletionRequest */

export function createPrivacyApi(http) {
	return {
		/** @returns {Promise<DeletionRequest | null>} */
		getOwnDeletionRequest: () => http.get("/me/deletion-request"),
		/** @returns {Promise<DeletionRequest>} */
		requestDeletion: () => http.post("/deletion-requests"),
		/** @returns {Promise<DeletionRequest[]>} */
		listDeletionRequests: () => http.get("/deletion-requests"),
		/** @returns {Promise<DeletionRequest>} */
		completeDeletionRequest: (requestId) => http.post(`/deletion-requests/${requestId}/complete`),
	};
}
