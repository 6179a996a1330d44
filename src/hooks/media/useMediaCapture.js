import { useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { isVideoTooLong, MAX_PHOTO_SIDE } from "../../domain/media";
import { getCaptureErrorMessage } from "../../messages/capture";
import { createMutex } from "../../utils/concurrency";

class CaptureError extends Error {
	constructor(code, cause) {
		super(`Media capture failed with code ${code}`, { cause });
		this.name = "CaptureError";
		this.code = code;
	}
}

function rethrowAs(code) {
	return (cause) => {
		throw new CaptureError(code, cause);
	};
}

/**
 * Turns camera and gallery assets into files and passes each to `onFile({id, kind, uri, mimeType})`.
 * `isSinglePhoto` excludes videos and multiple selection.
 * `addFromCamera` and `addFromGallery` resolve with the number of files added and never reject.
 */
export function useMediaCapture({ isSinglePhoto = false, onFile }) {
	const { gallery, images, haptics, createId } = useAdapters();
	const [pendingCount, setPendingCount] = useState(0);
	const [error, setError] = useState(null);
	// Decoding several full-size photos at once can exhaust a phone's memory.
	const [runExclusive] = useState(createMutex);

	function reportError(captureError) {
		setError(captureError);
		haptics.notifyError();
	}

	async function prepareFile(asset) {
		const { kind, uri, mimeType } = asset;
		if (isVideoTooLong(asset)) throw new CaptureError("video_too_long");
		if (kind === "video") return { id: createId(), kind, uri, mimeType };
		const resizedUri = await images
			.resizePhoto(uri, MAX_PHOTO_SIDE)
			.catch(rethrowAs("photo_unusable"));
		return { id: createId(), kind, uri: resizedUri, mimeType: "image/jpeg" };
	}

	async function addAsset(asset) {
		setPendingCount((count) => count + 1);
		try {
			await runExclusive(async () => onFile(await prepareFile(asset)));
			return true;
		} catch (assetError) {
			reportError(assetError);
			return false;
		} finally {
			setPendingCount((count) => count - 1);
		}
	}

	async function addAssets(assetsPromise, errorCode) {
		setError(null);
		const assets = await assetsPromise.catch((cause) => {
			reportError(new CaptureError(errorCode, cause));
			return [];
		});
		const results = await Promise.all(assets.map(addAsset));
		return results.filter(Boolean).length;
	}

	return {
		isSinglePhoto,
		pendingCount,
		errorMessage: error && getCaptureErrorMessage(error),

		/** `assetPromise` is the viewfinder's pending photo or recording. */
		addFromCamera(kind, assetPromise) {
			const assetsPromise = assetPromise.then((asset) => [{ ...asset, kind }]);
			return addAssets(assetsPromise, "camera_failed");
		},

		addFromGallery() {
			const options = { allowsVideo: !isSinglePhoto, allowsMultiple: !isSinglePhoto };
			return addAssets(gallery.pickMedia(options), "gallery_failed");
		},
	};
}
