import { useNavigation } from "@react-navigation/native";

import { Badge } from "../../components/Badge";
import { ListRow } from "../../components/layout/ListRow";
import { useUnsentWork } from "../../hooks/account/useUnsentWork";
import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { formatDateTime } from "../../messages/format";

function describeStatus({ isOnline, error, hasSynced }, { itemCount, stoppedCount }) {
	if (stoppedCount > 0) {
		return { title: "Sync needs attention", icon: "alert-circle-outline", tone: "error" };
	}
	if (!isOnline) return { title: "Sync is paused", icon: "cloud-offline-outline", tone: "warning" };
	if (error) return { title: "Sync is retrying", icon: "cloud-offline-outline", tone: "warning" };
	if (itemCount > 0 || !hasSynced) {
		return { title: "Sync in progress", icon: "cloud-upload-outline", tone: "accent" };
	}
	return { title: "Sync is up to date", icon: "cloud-done-outline", tone: "success" };
}

export function SyncRow() {
	const navigation = useNavigation();
	const status = useSyncStatus();
	const work = useUnsentWork();
	const description = describeStatus(status, work);
	const badgeTone = work.itemCount > 0 ? description.tone : "neutral";
	return (
		<ListRow
			{...description}
			subtitle={status.syncedAt ? `Last: ${formatDateTime(status.syncedAt)}` : "Not synced yet"}
			trailing={<Badge label={`${work.itemCount} pending`} tone={badgeTone} />}
			onPress={() => navigation.navigate("Sync")}
		/>
	);
}
