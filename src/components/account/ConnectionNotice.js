import { useSession } from "../../context/SessionContext";
import { useIsConnected } from "../../hooks/sync/useIsConnected";
import { Callout } from "../feedback/Callout";

/** Says that the phone is offline to a user without an area, for whom `Screen` has no banner. */
export function ConnectionNotice({ message }) {
	const { user } = useSession();
	if (useIsConnected() || user?.areaId) return null;
	return (
		<Callout tone="warning" icon="cloud-offline-outline" title="You're offline" message={message} />
	);
}
