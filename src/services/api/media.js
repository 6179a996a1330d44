/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createMediaApi(http) {
	return {
		/** @returns {Promise<Schemas["SavedMediaResponse"]>} */
		uploadMedia: ({ id, reportId, kind, purpose, uri, mimeType, onProgress, signal }) =>
			http.upload("/media", {
				uri,
				mimeType,
				onProgress,
				signal,
				fields: { id, reportId, kind, purpose },
				// The id alone would let a replay restore a photo that a colleague has since deleted.
				idempotencyKey: id,
			}),
		downloadMedia: (mediaId, variant, path) =>
			http.download(
				`/media/${mediaId}${variant === "thumbnail" ? "?variant=thumbnail" : ""}`,
				path,
			),
		/** @returns {Promise<Schemas["ReportResponse"]>} */
		deleteMedia: (mediaId, key) => http.delete(`/media/${mediaId}`, key),
	};
}
