import { MAX_VIDEO_SECONDS } from "../domain/media";
import { getErrorMessage } from "./errors";

const CAPTURE_ERROR_MESSAGES = {
	video_too_long: `That video is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it in your gallery or record a new one.`,
	photo_unusable: "That photo couldn't be used. Check that the phone has free space and try again.",
	camera_failed:
		"The camera didn't capture that. Check that the phone has free space and try again.",
	gallery_failed: "The gallery couldn't open that. Try again.",
};

export function getCaptureErrorMessage(error) {
	return getErrorMessage(error, CAPTURE_ERROR_MESSAGES);
}
