import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SearchField } from "../../components/forms/SearchField";
import { SelectionCard } from "../../components/forms/SelectionCard";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { HazardBadges } from "../../components/reports/HazardBadges";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { useAppearance } from "../../context/AppearanceContext";
import { appendReportIds } from "../../domain/operations";
import { searchReports } from "../../domain/search";
import { COLLECTION_FAILURE_OPTIONS } from "../../messages/options";
import { identifyVehicle } from "../../messages/vehicle";
import { radii, spacing } from "../../theme/metrics";

function FailedAttemptBadge({ collectionFailure }) {
	const { label, icon } = COLLECTION_FAILURE_OPTIONS[collectionFailure.reasonCode];
	return <Badge label={`Last attempt: ${label}`} icon={icon} tone="warning" />;
}

function VehicleOption({ report, isSelected, onToggle }) {
	const { colors } = useAppearance();
	const { collectionFailure } = report;
	const icon = isSelected ? "checkmark-circle" : "ellipse-outline";
	return (
		<SelectionCard
			role="checkbox"
			label={identifyVehicle(report)}
			isSelected={isSelected}
			onPress={() => onToggle(report.id)}
			style={[styles.option, { backgroundColor: colors.card }]}
		>
			<ReportSummary
				report={report}
				badge={<Icon name={icon} size={24} tone={isSelected ? "accent" : "neutral"} />}
			/>
			<HazardBadges report={report}>
				{collectionFailure && <FailedAttemptBadge collectionFailure={collectionFailure} />}
			</HazardBadges>
		</SelectionCard>
	);
}

/** "Select all" and "Select none" apply to the reports that match the search. */
export function VehiclePickerList({ reports, selectedIds, onToggle, onChange }) {
	const [query, setQuery] = useState("");
	const matches = searchReports(reports, query);
	const matchIds = matches.map(({ id }) => id);
	const extendedIds = appendReportIds(selectedIds, matchIds);
	const canSelectMore = extendedIds.length > selectedIds.length;
	const toggleAll = () =>
		onChange(canSelectMore ? extendedIds : selectedIds.filter((id) => !matchIds.includes(id)));

	return (
		<View style={styles.fill}>
			<Row gap="xs" wraps style={styles.toolbar}>
				<SearchField
					placeholder="Plate or street"
					value={query}
					onChangeText={setQuery}
					style={styles.search}
				/>
				{matches.length > 0 && (
					<Button
						label={canSelectMore ? "Select all" : "Select none"}
						variant="text"
						isCompact
						onPress={toggleAll}
						style={styles.selectAll}
					/>
				)}
			</Row>
			<FlashList
				data={matches}
				extraData={selectedIds}
				keyExtractor={({ id }) => id}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.list}
				renderItem={({ item }) => (
					<VehicleOption
						report={item}
						isSelected={selectedIds.includes(item.id)}
						onToggle={onToggle}
					/>
				)}
				ListEmptyComponent={
					<EmptyState
						icon="search-outline"
						tone="neutral"
						title="No vehicle matches"
						message="Only approved vehicles that are not on hold are listed."
					>
						<Button label="Show all vehicles" variant="secondary" onPress={() => setQuery("")} />
					</EmptyState>
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
	search: { flexGrow: 1, flexBasis: 160 },
	selectAll: { minWidth: 108, paddingHorizontal: spacing.sm },
	list: { paddingHorizontal: spacing.lg },
	option: { gap: spacing.sm, marginBottom: spacing.md, borderRadius: radii.card },
});
