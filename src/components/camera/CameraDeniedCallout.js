import { useAdapters } from "../../context/ServicesContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Callout } from "../feedback/Callout";

const TITLE = "The camera is off";

/** Not a modal, because iOS cannot dismiss one while the gallery is closing above it. */
export function CameraDeniedCallout() {
	const { linking } = useAdapters();
	useAnnouncement(TITLE);
	return (
		<Callout
			tone="warning"
			title={TITLE}
			message="Kerbline isn't allowed to use this phone's camera. You can still add photos from the gallery."
			action={{ label: "Open settings", onPress: () => linking.openSettings() }}
		/>
	);
}
