import { useAdapters } from "../context/ServicesContext";
import { useWorkspace } from "../context/SessionContext";

/** Returns a function that saves a document through `download(path)` and opens the share sheet. */
export function useShareDocument() {
	const { mediaFiles } = useWorkspace();
	const { sharing } = useAdapters();

	return async function shareDocument({ fileName, mimeType, title, download }) {
		const path = mediaFiles.getDocumentPath(fileName);
		await download(path);
		await sharing.shareFile(mediaFiles.getUri(path), { mimeType, title });
	};
}
