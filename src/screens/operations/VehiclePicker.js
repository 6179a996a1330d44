import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Modal, StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SelectionCard } from "../../components/forms/SelectionCard";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { StackHeader } from "../../components/layout/StackHeader";
import { ListMapSwitch } from "../../components/maps/ListMapSwitch";
import { HazardBadges } from "../../components/reports/HazardBadges";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { MAX_STOP_COUNT } from "../../domain/operations";
import { identifyVehicle } from "../../messages/vehicle";
import { radii, spacing } from "../../theme/metrics";
import { VehiclePickerMap } from "./VehiclePickerMap";

const TITLE = "Choose vehicles";

function VehicleOption({ report, isSelected, onToggle }) {
	const { colors } = useAppearance();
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
			<HazardBadges report={report} />
		</SelectionCard>
	);
}

function VehiclePickerList({ reports, selectedIds, onToggle }) {
	return (
		<FlashList
			data={reports}
			extraData={selectedIds}
			keyExtractor={({ id }) => id}
			contentContainerStyle={styles.list}
			renderItem={({ item }) => (
				<VehicleOption
					report={item}
					isSelected={selectedIds.includes(item.id)}
					onToggle={onToggle}
				/>
			)}
		/>
	);
}

/** A full-screen choice among `reports`, from a list or on the map. Shown while mounted. */
export function VehiclePicker({ reports, selectedIds, onChange, onClose }) {
	const { haptics } = useAdapters();
	const [view, setView] = useState("list");
	const Picker = view === "list" ? VehiclePickerList : VehiclePickerMap;
	const isFull = selectedIds.length >= MAX_STOP_COUNT;

	function toggleReport(reportId) {
		const isSelected = selectedIds.includes(reportId);
		if (!isSelected && isFull) {
			haptics.notifyError();
			return;
		}
		haptics.notifySelection();
		onChange(isSelected ? selectedIds.filter((id) => id !== reportId) : [...selectedIds, reportId]);
	}

	const viewControl = reports.length > 0 && <ListMapSwitch value={view} onChange={setView} />;
	const footer = (
		<>
			<AppText variant="secondaryStrong" color={isFull ? "warning" : "textSecondary"} isCentered>
				{isFull
					? `An operation holds at most ${MAX_STOP_COUNT} vehicles.`
					: `${selectedIds.length} selected`}
			</AppText>
			<Button label="Done" onPress={onClose} />
		</>
	);

	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={TITLE}
			onRequestClose={onClose}
		>
			<Screen
				header={<StackHeader title={TITLE} actions={viewControl} onBack={onClose} />}
				isScrollable={reports.length === 0}
				footer={footer}
			>
				{reports.length > 0 ? (
					<Picker reports={reports} selectedIds={selectedIds} onToggle={toggleReport} />
				) : (
					<EmptyState
						icon="shield-checkmark-outline"
						title="No vehicles to schedule"
						message="A vehicle appears here once it is approved and not on hold."
					/>
				)}
			</Screen>
		</Modal>
	);
}

const styles = StyleSheet.create({
	list: { padding: spacing.lg },
	option: { gap: spacing.sm, marginBottom: spacing.md, borderRadius: radii.card },
});
