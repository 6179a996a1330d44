import { useAdapters } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { getErrorMessage } from "../../messages/errors";
import { showErrorToast } from "../../utils/toasts";
import { useAction } from "../useAction";

/**
 * Returns `{isRunning, error, pickFile}`. `pickFile` uploads the chosen file and resolves with the
 * error, if any. `onImport(result, fileName)` follows a successful upload.
 */
function useFileImport(uploadFile, onImport) {
	const { documents } = useAdapters();
	const { isRunning, error, run } = useAction(
		async ({ uri, mimeType, name }) => onImport(await uploadFile({ uri, mimeType }), name),
		{ showsErrorToast: false },
	);

	async function pickFile() {
		const file = await documents
			.pickDocument()
			.catch((pickerError) => showErrorToast(getErrorMessage(pickerError)));
		return file ? (await run(file)).error : undefined;
	}

	return { isRunning, error, pickFile };
}

/** Converts a GeoJSON file to `{polygon, additionalRings}`, and saves nothing. */
export function useBoundaryImport(onImport) {
	return useFileImport(useWorkspace().api.area.importBoundary, onImport);
}

export function useAddressImport(onImport) {
	const { api, sync } = useWorkspace();
	return useFileImport(async (file) => {
		const result = await api.area.importAddresses(file);
		sync.requestSync();
		return result;
	}, onImport);
}
