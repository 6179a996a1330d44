import { ActivityIndicator } from "react-native-paper";

import { useUnsentWork } from "../../hooks/account/useUnsentWork";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { describeUnsentWork } from "../../messages/account";
import { formatCount } from "../../messages/format";
import { AppText } from "../AppText";
import { Callout } from "../feedback/Callout";
import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";

function describeSyncChoice({ isOnline, isSyncing, isRetrying, itemCount, draftCount }) {
	if (!isOnline) return "This needs a connection";
	if (isRetrying) return "The server isn't responding. Trying again…";
	if (isSyncing) return `Sending… ${itemCount} left`;
	return draftCount > 0 ? "Sends your changes, but not drafts" : "Signs out once all is sent";
}

/** What can be done with unsent work. `flow` is the result of `useSignOut`. */
export function SignOutChoices({ flow, onDiscard }) {
	const work = useUnsentWork();
	const isOnline = useIsOnline();
	return (
		<>
			<AppText color="textSecondary">
				You have {describeUnsentWork(work)} on this phone only.
			</AppText>
			{work.stoppedCount > 0 && (
				<Callout
					tone="warning"
					message={`${formatCount(work.stoppedCount, "change")} can't be sent without your attention. See Sync in Settings.`}
				/>
			)}
			<ListCard>
				{flow.canSync && (
					<ListRow
						icon="cloud-upload-outline"
						title="Sync first"
						subtitle={describeSyncChoice({ ...flow, ...work, isOnline })}
						isDisabled={!isOnline}
						hasChevron={!flow.isSyncing}
						trailing={flow.isSyncing && <ActivityIndicator aria-hidden size={18} />}
						onPress={flow.syncFirst}
					/>
				)}
				<ListRow
					icon="phone-portrait-outline"
					tone="neutral"
					title="Keep on this phone"
					subtitle="Signs out. Your work is back when you sign in here again"
					onPress={() => flow.signOut({ keepsEdits: true })}
				/>
				<ListRow
					icon="trash-outline"
					tone="error"
					title="Discard"
					subtitle="Signs out and deletes this work"
					onPress={onDiscard}
				/>
			</ListCard>
		</>
	);
}
