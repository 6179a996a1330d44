/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["FeedResponse"]>} FeedPromise */

export function createFeedApi(http) {
	return {
		/** @returns {FeedPromise} */
		getFeed: () => http.get("/area/feed"),
		/** @returns {FeedPromise} */
		saveFeed: (request) => http.put("/area/feed", request),
		/** @returns {FeedPromise} */
		deleteFeed: () => http.delete("/area/feed"),
		/** @returns {Promise<Schemas["FeedTestResponse"]>} */
		testConnection: () => http.post("/area/feed/test"),
	};
}
