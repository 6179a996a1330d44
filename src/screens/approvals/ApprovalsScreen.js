import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "../../components/feedback/EmptyState";
import { FirstSyncGate } from "../../components/feedback/FirstSyncGate";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { listApprovalQueue, listLateCollections } from "../../domain/approvals";
import { useReports } from "../../hooks/reports/useReports";
import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { DECISION_OFFLINE_MESSAGE } from "../../messages/approvals";
import { spacing } from "../../theme/metrics";
import { CaseHeading } from "./CaseHeading";
import { EvidenceStrip } from "./EvidenceStrip";
import { LateCollections } from "./LateCollections";

const ApprovalCard = memo(function ApprovalCard({ report }) {
	const navigation = useNavigation();
	return (
		<Card
			onPress={() => navigation.navigate("Decision", { reportId: report.id, opensNextCase: true })}
			style={styles.card}
		>
			<EvidenceStrip report={report} />
			<CaseHeading report={report} />
		</Card>
	);
});

function describeQueue(caseCount, hasSynced) {
	if (caseCount > 0) return `${caseCount} waiting · Oldest first`;
	return hasSynced ? "None waiting" : "Not synced yet";
}

export function ApprovalsScreen() {
	const reports = useReports();
	const { isOnline, hasSynced } = useSyncStatus();
	const queue = useMemo(() => listApprovalQueue(reports), [reports]);
	const lateCollections = <LateCollections reports={listLateCollections(reports)} />;
	const hasQueue = queue.length > 0;

	return (
		<Screen
			header={
				<TabHeader
					title="Approvals"
					subtitle={describeQueue(queue.length, hasSynced)}
					dotTone={isOnline && hasSynced ? "success" : "warning"}
				/>
			}
			offlineMessage={DECISION_OFFLINE_MESSAGE}
			isScrollable={!hasQueue}
		>
			{hasQueue ? (
				<FlashList
					data={queue}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => <ApprovalCard report={item} />}
					ListHeaderComponent={lateCollections}
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={styles.list}
				/>
			) : (
				<FirstSyncGate>
					{lateCollections}
					<EmptyState
						icon="shield-checkmark-outline"
						tone="success"
						title="Nothing to approve"
						message="Reports appear here as soon as an agent submits them."
					/>
				</FirstSyncGate>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	list: { padding: spacing.lg },
	card: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
});
