import { useAdapters } from "../../context/ServicesContext";
import { Callout } from "../feedback/Callout";

/** Explains a refused location permission. `message` says what works without it. */
export function LocationDeniedCallout({ message }) {
	const { linking } = useAdapters();
	const action = { label: "Open settings", onPress: () => linking.openSettings() };
	return <Callout tone="warning" title="Location is off" message={message} action={action} />;
}

/** Explains why `fix`, from `useGpsFix`, has no position. It shows nothing unless the fix failed. */
export function GpsFailureCallout({ fix, message }) {
	if (fix.status === "denied") return <LocationDeniedCallout message={message} />;
	if (fix.status !== "slow") return null;
	const action = { label: "Try GPS again", onPress: fix.retry };
	return <Callout tone="warning" title="No GPS signal yet" message={message} action={action} />;
}
