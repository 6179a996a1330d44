import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { AppText } from "../AppText";
import { Button } from "../Button";

/** A button for an action that needs a connection. Offline, it is disabled and says why. */
export function OnlineButton({
	offlineReason = "This needs a connection. What you entered is kept.",
	isDisabled,
	...props
}) {
	const isOnline = useIsOnline();
	return (
		<>
			{!isOnline && (
				<AppText variant="secondary" color="textSecondary" isCentered>
					{offlineReason}
				</AppText>
			)}
			<Button isDisabled={isDisabled || !isOnline} {...props} />
		</>
	);
}
