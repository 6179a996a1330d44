import { useAdapters } from "../context/ServicesContext";
import { useAction } from "./useAction";

/** Returns an action whose `run(text)` puts `text` on the clipboard. */
export function useCopyText(successMessage) {
	const { clipboard } = useAdapters();
	return useAction((text) => clipboard.setText(text), { successMessage });
}
