import { useState } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { AppModal } from "../../components/feedback/AppModal";
import { EmptyState } from "../../components/feedback/EmptyState";
import { FirstSyncGate } from "../../components/feedback/FirstSyncGate";
import { Screen } from "../../components/layout/Screen";
import { StackHeader } from "../../components/layout/StackHeader";
import { ListMapSwitch } from "../../components/maps/ListMapSwitch";
import { useAdapters } from "../../context/ServicesContext";
import { MAX_STOP_COUNT } from "../../domain/operations";
import { PLANNING_OFFLINE_MESSAGE } from "../../messages/operations";
import { VehiclePickerList } from "./VehiclePickerList";
import { VehiclePickerMap } from "./VehiclePickerMap";

const TITLE = "Choose vehicles";

/** A full-screen choice among `reports`, from a list or on the map. Shown while mounted. */
export function VehiclePicker({ reports, selectedIds, onChange, onClose }) {
	const { haptics } = useAdapters();
	const [view, setView] = useState("list");
	const hasReports = reports.length > 0;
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

	function renderContent() {
		const pickerProps = { reports, selectedIds, onToggle: toggleReport };
		if (hasReports && view === "map") return <VehiclePickerMap {...pickerProps} />;
		if (hasReports) return <VehiclePickerList {...pickerProps} onChange={onChange} />;
		return (
			<FirstSyncGate>
				<EmptyState
					icon="shield-checkmark-outline"
					title="No vehicles to schedule"
					message="A vehicle appears here once it is approved and not on hold."
				/>
			</FirstSyncGate>
		);
	}

	const viewControl = hasReports && <ListMapSwitch value={view} onChange={setView} />;
	const footer = (
		<>
			<AppText variant="secondaryStrong" color={isFull ? "warning" : "textSecondary"} isCentered>
				{isFull
					? `An operation takes at most ${MAX_STOP_COUNT} vehicles.`
					: `${selectedIds.length} selected`}
			</AppText>
			<Button label="Done" onPress={onClose} />
		</>
	);

	return (
		<AppModal label={TITLE} onClose={onClose}>
			<Screen
				header={<StackHeader title={TITLE} actions={viewControl} onBack={onClose} />}
				offlineMessage={PLANNING_OFFLINE_MESSAGE}
				isScrollable={!hasReports}
				footer={footer}
			>
				{renderContent()}
			</Screen>
		</AppModal>
	);
}
