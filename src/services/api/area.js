/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createAreaApi(http) {
	return {
		/** @returns {Promise<Schemas["AreaResponse"]>} */
		getArea: (params) => http.get("/area", params),
		/** @returns {Promise<Schemas["AreaResponse"]>} */
		createArea: (request) => http.post("/area", request),
		/** @returns {Promise<Schemas["AreaResponse"]>} */
		updateArea: (request) => http.put("/area", request),
		/** @returns {Promise<Schemas["TimezoneResponse"][]>} */
		listTimezones: () => http.get("/area/timezones"),
		/** @returns {Promise<Schemas["BoundaryPreviewResponse"]>} */
		previewBoundary: (boundary) => http.post("/area/boundary-preview", boundary),
		/** @returns {Promise<Schemas["BoundaryRings-Output"]>} */
		importBoundary: (file) => http.upload("/area/boundary-import", file),
		/** @returns {Promise<Schemas["AddressImportResponse"]>} */
		importAddresses: (file) => http.upload("/area/addresses", { ...file, method: "PUT" }),
	};
}
