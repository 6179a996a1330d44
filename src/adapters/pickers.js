import { getDocumentAsync } from "expo-document-picker";
import {
	launchImageLibraryAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

function toPickedMedia({ type, uri, mimeType, width, height, duration }) {
	const isVideo = type === "video";
	return {
		kind: isVideo ? "video" : "photo",
		uri,
		mimeType: mimeType ?? (isVideo ? "video/mp4" : "image/jpeg"),
		width,
		height,
		// `duration` is in milliseconds.
		durationSeconds: isVideo ? duration / 1000 : null,
	};
}

export const gallery = {
	async pickMedia({ allowsVideo = false, allowsMultiple = false } = {}) {
		const { canceled, assets } = await launchImageLibraryAsync({
			mediaTypes: allowsVideo ? ["images", "videos"] : ["images"],
			allowsMultipleSelection: allowsMultiple,
			preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
			shouldDownloadFromNetwork: true,
		});
		return canceled ? [] : assets.map(toPickedMedia);
	},
};

export const documents = {
	/** Accepts any type: phones have no consistent MIME type for GeoJSON or CSV. */
	async pickDocument() {
		const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
		if (canceled) return null;
		const [{ uri, name, mimeType, size }] = assets;
		return { uri, name, mimeType: mimeType ?? "application/octet-stream", size };
	},
};
