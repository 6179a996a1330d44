import { useAdapters } from "../../context/ServicesContext";
import { ConfirmSheet } from "../feedback/ConfirmSheet";

/** Explains a refused location permission. `alternative` says what works without it. */
export function LocationDeniedSheet({ alternative, onClose }) {
	const { linking } = useAdapters();

	function openSettings() {
		onClose();
		linking.openSettings();
	}

	return (
		<ConfirmSheet
			title="Location is off"
			message={`Kerbline isn't allowed to use this phone's location. ${alternative}`}
			confirmLabel="Open settings"
			cancelLabel="Not now"
			onConfirm={openSettings}
			onClose={onClose}
		/>
	);
}
