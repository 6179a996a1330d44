import { StyleSheet, View } from "react-native";

import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { spacing } from "../../theme/metrics";
import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./SkeletonList";

const OFFLINE_ERROR = { code: "network_error" };

/** Shows `children`, an empty state, only once a complete sync proves that the list is empty. */
export function FirstSyncGate({ children }) {
	const { hasSynced, isOnline, isSyncing, error, syncNow } = useSyncStatus();
	if (hasSynced) return children;
	if (!isSyncing && (error || !isOnline)) {
		return <ErrorState error={error ?? OFFLINE_ERROR} onRetry={syncNow} />;
	}
	return (
		<View style={styles.skeleton}>
			<SkeletonList />
		</View>
	);
}

const styles = StyleSheet.create({
	skeleton: { alignSelf: "stretch", paddingBottom: spacing.lg },
});
