import { useState } from "react";

import { Button } from "../../components/Button";
import { ModalSheet } from "../../components/feedback/ModalSheet";
import { Field } from "../../components/forms/Field";
import { applyPartialOrder, isStopPending } from "../../domain/operations";
import { ShortestOrderButton } from "./ShortestOrderButton";
import { buildMoveActions, StopActions } from "./StopActions";
import { StopList } from "./StopList";
import { VehiclePicker } from "./VehiclePicker";

const OUTCOME_STATES = ["collected", "not_found"];

/** The form's ordered report ids. `stops` describes them, and `candidates` are what can be added. */
export function StopsField({ value, onChange, stops, candidates, scrollRef, ...fieldProps }) {
	const [isPicking, setIsPicking] = useState(false);
	const [openedId, setOpenedId] = useState(null);
	const openedStop = stops.find(({ reportId }) => reportId === openedId);
	const pendingStops = stops.filter(isStopPending);
	const pendingIds = pendingStops.map(({ reportId }) => reportId);
	const reorderStops = (reportIds) => onChange(applyPartialOrder(value, reportIds));

	function removeOpenedStop() {
		onChange(value.filter((reportId) => reportId !== openedId));
		setOpenedId(null);
	}

	const removeAction = {
		label: "Remove from operation",
		icon: "trash",
		tone: "error",
		disabledReason: OUTCOME_STATES.includes(openedStop?.state) ? "It has an outcome" : undefined,
		onPress: removeOpenedStop,
	};

	return (
		<>
			<Field {...fieldProps}>
				{stops.length > 0 && (
					<StopList
						stops={stops}
						scrollRef={scrollRef}
						onPress={({ reportId }) => setOpenedId(reportId)}
						onReorder={reorderStops}
					/>
				)}
			</Field>
			<Button
				label="Choose vehicles"
				icon="add"
				variant="secondary"
				isCompact={stops.length > 0}
				onPress={() => setIsPicking(true)}
			/>
			<ShortestOrderButton stops={pendingStops} onReorder={reorderStops} />
			{isPicking && (
				<VehiclePicker
					reports={candidates}
					selectedIds={value}
					onChange={onChange}
					onClose={() => setIsPicking(false)}
				/>
			)}
			{openedStop && (
				<ModalSheet title={`Stop ${openedStop.number}`} onClose={() => setOpenedId(null)}>
					<StopActions
						stop={openedStop}
						actions={[...buildMoveActions(pendingIds, openedId, reorderStops), removeAction]}
					/>
				</ModalSheet>
			)}
		</>
	);
}
