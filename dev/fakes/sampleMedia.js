export const SAMPLE_PHOTO_FIELDS = { mimeType: "image/jpeg", width: 960, height: 720 };
export const SAMPLE_VIDEO_FIELDS = {
	mimeType: "video/mp4",
	width: 480,
	height: 360,
	durationSeconds: 2,
};
