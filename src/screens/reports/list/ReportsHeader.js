import { startTransition, useOptimistic } from "react";
import { StyleSheet } from "react-native";

import { SearchField } from "../../../components/forms/SearchField";
import { Row } from "../../../components/layout/Row";
import { TabHeader } from "../../../components/layout/TabHeader";
import { ListMapSwitch } from "../../../components/maps/ListMapSwitch";
import { useSyncStatus } from "../../../hooks/sync/useSyncStatus";
import { useArea } from "../../../hooks/useArea";
import { joinParts } from "../../../messages/format";
import { spacing } from "../../../theme/metrics";
import { FilterChips } from "./FilterChips";

function describeConnection({ isOnline, isLive, error }) {
	if (!isOnline) return { label: "Offline", tone: "warning" };
	if (error) return { label: "Not updating", tone: "error" };
	return isLive ? { label: "Live", tone: "success" } : { label: "Online", tone: "neutral" };
}

/** A keystroke renders this field at once, and the list in a transition that the next one interrupts. */
function ReportSearchField({ query, onQueryChange }) {
	const [shownQuery, setShownQuery] = useOptimistic(query);

	function changeQuery(text) {
		startTransition(() => {
			setShownQuery(text);
			onQueryChange(text);
		});
	}

	return (
		<SearchField
			placeholder="Plate, street or reference"
			value={shownQuery}
			onChangeText={changeQuery}
			style={styles.search}
		/>
	);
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

	return (
		<TabHeader
			title="Reports"
			subtitle={joinParts(area?.name, connection.label)}
			dotTone={connection.tone}
			actions={<ListMapSwitch value={view} onChange={onViewChange} />}
		>
			<Row gap="xs" style={[styles.searchRow, sortButton && styles.searchRowWithButton]}>
				<ReportSearchField query={query} onQueryChange={onQueryChange} />
				{sortButton}
			</Row>
			<FilterChips
				filterCounts={filterCounts}
				showsCounts={syncStatus.hasSynced}
				value={filter}
				onChange={onFilterChange}
			/>
		</TabHeader>
	);
}

const styles = StyleSheet.create({
	searchRow: { paddingHorizontal: spacing.lg },
	searchRowWithButton: { paddingRight: spacing.sm },
	search: { flex: 1 },
});
