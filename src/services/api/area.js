/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createAreaApi(http) {
	return {
		/** @returns {Promise<Schemas["AreaResponse"]>} */
		getArea: (params) => http.get("/area", params),
	};
}
