import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "../../../components/Chip";
import { SearchField } from "../../../components/forms/SearchField";
import { Row } from "../../../components/layout/Row";
import { TabHeader } from "../../../components/layout/TabHeader";
import { ListMapSwitch } from "../../../components/maps/ListMapSwitch";
import { useSyncStatus } from "../../../hooks/sync/useSyncStatus";
import { useArea } from "../../../hooks/useArea";
import { joinParts } from "../../../messages/format";
import { FILTER_OPTIONS } from "../../../messages/reports";
import { spacing } from "../../../theme/metrics";

function describeConnection({ isOnline, isLive, error }) {
	if (!isOnline) return { label: "Offline", tone: "warning" };
	if (error) return { label: "Not updating", tone: "error" };
	return isLive ? { label: "Live", tone: "success" } : { label: "Online", tone: "neutral" };
}

export function ReportsHeader({
	view,
	onViewChange,
	query,
	onQueryChange,
	filter,
	filterCounts,
	onFilterChange,
	sortButton,
}) {
	const area = useArea();
	const syncStatus = useSyncStatus();
	const connection = describeConnection(syncStatus);
	const formatChipLabel = (name, count) =>
		FILTER_OPTIONS[name].label + (syncStatus.hasSynced ? ` ${count}` : "");

	return (
		<TabHeader
			title="Reports"
			subtitle={joinParts(area?.name, connection.label)}
			dotTone={connection.tone}
			actions={<ListMapSwitch value={view} onChange={onViewChange} />}
		>
			<Row gap="xs" style={[styles.searchRow, sortButton && styles.searchRowWithButton]}>
				<SearchField
					placeholder="Plate, street or reference"
					value={query}
					onChangeText={onQueryChange}
					style={styles.search}
				/>
				{sortButton}
			</Row>
			<ScrollView
				horizontal
				role="radiogroup"
				aria-label="Filter"
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.chips}
			>
				{filterCounts.map(({ filter: name, count }) => (
					<Chip
						key={name}
						label={formatChipLabel(name, count)}
						isSelected={name === filter}
						onPress={() => onFilterChange(name)}
					/>
				))}
			</ScrollView>
		</TabHeader>
	);
}

const styles = StyleSheet.create({
	searchRow: { paddingHorizontal: spacing.lg },
	searchRowWithButton: { paddingRight: spacing.sm },
	search: { flex: 1 },
	chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm - 2 },
});
