export const MAX_PHOTO_SIDE = 1600;
export const MAX_VIDEO_SECONDS = 30;

const GALLERY_PURPOSES = ["inspection", "citizen"];

export function listPhotos(report, purpose) {
	return report.media.filter((media) => media.kind === "photo" && media.purpose === purpose);
}

/** The photos and videos of the vehicle sheet. */
export function listInspectionMedia(report) {
	return report.media.filter((media) => media.kind !== "drawing" && media.purpose === "inspection");
}

/** The photo that represents a report in lists: the agent's first, otherwise the citizen's. */
export function findCoverPhoto(report) {
	return listPhotos(report, "inspection")[0] ?? listPhotos(report, "citizen")[0] ?? null;
}

export function findMedia(report, mediaId) {
	return report.media.find((media) => media.id === mediaId) ?? null;
}

/**
 * The media that the viewer pages through with `media`. A drawing or a visit's photo is viewed alone:
 * others with its purpose were replaced, or belong to a save that the server refused.
 */
export function listRelatedMedia(report, media) {
	if (media.kind === "drawing" || !GALLERY_PURPOSES.includes(media.purpose)) return [media];
	return report.media.filter(
		({ kind, purpose }) => kind !== "drawing" && purpose === media.purpose,
	);
}

/** Compares whole seconds, as the gallery shows them: a 30 s recording lasts a few frames longer. */
export function isVideoTooLong({ kind, durationSeconds = 0 }) {
	return kind === "video" && Math.round(durationSeconds) > MAX_VIDEO_SECONDS;
}
