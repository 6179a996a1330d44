import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { FirstSyncGate } from "../../components/feedback/FirstSyncGate";
import { FloatingActionButton } from "../../components/FloatingActionButton";
import { Screen } from "../../components/layout/Screen";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { TabHeader } from "../../components/layout/TabHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { isSchedulable } from "../../domain/operations";
import { sortBySchedule } from "../../domain/schedule";
import { isOperationOpen } from "../../domain/statuses";
import { useOperations } from "../../hooks/operations/useOperations";
import { useReports } from "../../hooks/reports/useReports";
import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { formatCount } from "../../messages/format";
import { CREW_OFFLINE_MESSAGE } from "../../messages/operations";
import { spacing } from "../../theme/metrics";
import { OperationList } from "./OperationList";

const PERIOD_OPTIONS = { upcoming: { label: "Upcoming" }, finished: { label: "Finished" } };

const EMPTY_STATES = {
	upcoming: {
		icon: "calendar-outline",
		title: "No operations planned",
		message: "Group approved vehicles into a route for one truck.",
	},
	finished: {
		icon: "checkmark-done-outline",
		title: "No finished operations",
		message: "Operations stay here for 30 days after they end.",
	},
};

export function OperationsScreen({ navigation }) {
	const [period, setPeriod] = useState("upcoming");
	const { hasSynced } = useSyncStatus();
	const allOperations = sortBySchedule(useOperations());
	const schedulableCount = useReports().filter(isSchedulable).length;
	const operations =
		period === "upcoming"
			? allOperations.filter(isOperationOpen)
			: allOperations.filter((operation) => !isOperationOpen(operation)).reverse();
	const openForm = () => navigation.navigate("OperationForm", {});

	const header = (
		<TabHeader
			title="Operations"
			subtitle={
				hasSynced
					? `${formatCount(schedulableCount, "vehicle")} ready to schedule`
					: "Not synced yet"
			}
			dotTone={schedulableCount > 0 ? "approved" : "neutral"}
		>
			<View style={styles.periods}>
				<SegmentedControl
					label="Period"
					options={PERIOD_OPTIONS}
					value={period}
					onChange={setPeriod}
				/>
			</View>
		</TabHeader>
	);

	return (
		<Screen header={header} offlineMessage={CREW_OFFLINE_MESSAGE} isScrollable={false}>
			{operations.length > 0 ? (
				<>
					<OperationList
						key={period}
						operations={operations}
						onPress={({ id }) => navigation.navigate("OperationDetail", { operationId: id })}
					/>
					<FloatingActionButton label="New operation" onPress={openForm} />
				</>
			) : (
				<ScreenScrollView>
					<FirstSyncGate>
						<EmptyState {...EMPTY_STATES[period]}>
							<Button label="New operation" icon="add" onPress={openForm} />
						</EmptyState>
					</FirstSyncGate>
				</ScreenScrollView>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	periods: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
