import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { EmptyState } from "../../components/feedback/EmptyState";
import { IconTile } from "../../components/IconTile";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { Screen } from "../../components/layout/Screen";
import { useSyncNow, useSyncQueue } from "../../hooks/sync/useSyncQueue";
import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { getErrorMessage } from "../../messages/errors";
import { joinParts } from "../../messages/format";
import { formatLastSync } from "../../messages/operations";
import { summarizeSync } from "../../messages/syncStatus";
import { spacing } from "../../theme/metrics";
import { UnsentWorkCard } from "./UnsentWorkCard";

function SummaryCard({ title, icon, tone, message }) {
	return (
		<Card>
			<Row gap="md">
				<IconTile icon={icon} tone={tone} size={52} isRound />
				<View style={styles.summaryText}>
					<AppText role="heading" variant="subheading">
						{title}
					</AppText>
					<AppText variant="secondary" color="textSecondary">
						{message}
					</AppText>
				</View>
			</Row>
		</Card>
	);
}

export function SyncScreen() {
	const { items, sendableIds, groups } = useSyncQueue();
	const { isOnline, hasSynced, syncedAt, error } = useSyncStatus();
	const syncNow = useSyncNow();
	const summary = {
		...summarizeSync({ items, isOnline, hasSynced, error }),
		message: joinParts(isOnline ? "Online" : "Offline", formatLastSync(syncedAt)),
	};

	// Sync now stays enabled offline: it is also how the user retries a server that was unreachable.
	const footer = (
		<>
			{isOnline && error && <Callout tone="warning" message={getErrorMessage(error)} />}
			<Button
				label="Sync now"
				icon="sync"
				isLoading={syncNow.isRunning}
				onPress={() => syncNow.run()}
			/>
		</>
	);

	return (
		<Screen title="Sync" isScrollable={false} footer={footer}>
			<FlatList
				data={groups}
				renderItem={({ item }) => <UnsentWorkCard group={item} sendableIds={sendableIds} />}
				ListHeaderComponent={groups.length > 0 ? <SummaryCard {...summary} /> : null}
				ListEmptyComponent={<EmptyState {...summary} />}
				contentContainerStyle={styles.list}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
	summaryText: { flex: 1, gap: 2 },
});
