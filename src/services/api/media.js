/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createMediaApi(http) {
	return {
		/** @returns {Promise<Schemas["SavedMediaResponse"]>} */
		uploadMedia: ({ id, reportId, kind, purpose, uri, mimeType, onProgress }) =>
			http.upload("/media", { uri, mimeType, onProgress, fields: { id, reportId, kind, purpose } }),
		downloadMedia: (mediaId, variant, path) =>
			http.download(
				`/media/${mediaId}${variant === "thumbnail" ? "?variant=thumbnail" : ""}`,
				path,
			),
		/** @returns {Promise<Schemas["ReportResponse"]>} */
		deleteMedia: (mediaId, key) => http.delete(`/media/${mediaId}`, key),
	};
}
