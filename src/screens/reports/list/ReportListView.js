import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { FirstSyncGate } from "../../../components/feedback/FirstSyncGate";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingActionButton";
import { Section } from "../../../components/layout/Section";
import { ReportCard } from "../../../components/reports/ReportCard";
import { useArchiveSearch } from "../../../hooks/reports/useArchiveSearch";
import { useReportRefresh } from "../../../hooks/reports/useReportRefresh";
import { formatCount } from "../../../messages/format";
import { spacing } from "../../../theme/metrics";
import { ArchiveFooter } from "./ArchiveFooter";
import { EmptyReportList } from "./EmptyReportList";
import { useStableRows } from "./useStableRows";

const ARCHIVE_HEADING = { id: "archive" };
// `useStableRows` keeps rows in place, and the list's own anchoring would hide a new first row.
const NO_ANCHORING = { disabled: true };

const getItemKey = (item) => item.id;
const getItemType = (item) => (item === ARCHIVE_HEADING ? "heading" : "report");

function appendArchive(rows, archivedReports) {
	if (archivedReports.length === 0) return rows;
	const rowIds = new Set(rows.map(getItemKey));
	return [...rows, ARCHIVE_HEADING, ...archivedReports.filter(({ id }) => !rowIds.has(id))];
}

export const ReportListView = memo(function ReportListView({
	reports,
	matches,
	criteria,
	onOpen,
	onSortChange,
	onClearCriteria,
}) {
	const listRef = useRef(null);
	const { isRefreshing, refresh } = useReportRefresh(criteria.sort, onSortChange);
	const archive = useArchiveSearch(criteria.query, criteria.filter);
	const stableRows = useStableRows({ matches, reports, criteria });
	const { rows, addedCount, showAddedRows, listProps } = stableRows;
	const items = useMemo(() => appendArchive(rows, archive.reports), [rows, archive.reports]);

	const scrollToTop = useCallback(() => listRef.current.scrollToOffset({ offset: 0 }), []);
	useEffect(() => {
		scrollToTop();
	}, [criteria, scrollToTop]);

	const renderItem = useCallback(
		({ item }) => (
			<View style={styles.row}>
				{item === ARCHIVE_HEADING ? (
					<Section title="From the archive" />
				) : (
					<ReportCard report={item} onPress={onOpen} />
				)}
			</View>
		),
		[onOpen],
	);

	function revealAddedRows() {
		showAddedRows();
		scrollToTop();
	}

	return (
		<>
			<FlashList
				ref={listRef}
				testID="report-list"
				data={items}
				keyExtractor={getItemKey}
				getItemType={getItemType}
				renderItem={renderItem}
				maintainVisibleContentPosition={NO_ANCHORING}
				refreshing={isRefreshing}
				onRefresh={refresh}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
				ListEmptyComponent={
					<FirstSyncGate>
						<EmptyReportList
							criteria={criteria}
							archiveState={archive.state}
							onClearCriteria={onClearCriteria}
						/>
					</FirstSyncGate>
				}
				ListFooterComponent={<ArchiveFooter archive={archive} />}
				{...listProps}
			/>
			{addedCount > 0 && (
				<Button
					label={formatCount(addedCount, "new report")}
					icon="arrow-up"
					variant="floating"
					isCompact
					onPress={revealAddedRows}
					style={styles.addedButton}
				/>
			)}
		</>
	);
});

const styles = StyleSheet.create({
	content: {
		paddingHorizontal: spacing.lg,
		paddingTop: spacing.md,
		paddingBottom: FLOATING_BUTTON_CLEARANCE,
	},
	row: { paddingBottom: spacing.md - 2 },
	addedButton: { position: "absolute", top: spacing.md, alignSelf: "center" },
});
