import { Platform } from "react-native";

import { useAdapters } from "../../context/ServicesContext";
import { showErrorToast } from "../../utils/toasts";

function buildDirectionsUrl({ lat, lng }) {
	const coordinates = `${lat},${lng}`;
	return Platform.OS === "ios"
		? `maps:?daddr=${coordinates}`
		: `geo:${coordinates}?q=${coordinates}`;
}

/** Returns a function that hands a destination to the navigation app. It needs no permission. */
export function useDirections() {
	const { linking } = useAdapters();
	return (destination) =>
		linking
			.openUrl(buildDirectionsUrl(destination))
			.catch(() => showErrorToast("No navigation app is installed on this phone."));
}
