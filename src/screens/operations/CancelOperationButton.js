import { useState } from "react";

import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { useSaveOperation } from "../../hooks/operations/useSaveOperation";
import { formatCount } from "../../messages/format";
import {
	formatSchedule,
	formatStopName,
	OPERATION_ERROR_MESSAGES,
} from "../../messages/operations";

export function CancelOperationButton({ operation }) {
	const [isConfirming, setIsConfirming] = useState(false);
	const save = useSaveOperation({ successMessage: "Operation cancelled", showsErrorToast: false });
	const { id, version, truckLabel, pendingStops } = operation;
	const vehicleCount = formatCount(pendingStops.length, "vehicle");
	const vehicleNames = pendingStops.map(({ report }) => formatStopName(report)).join(", ");

	return (
		<>
			<OnlineButton
				label="Cancel operation"
				variant="destructiveText"
				isCompact
				offlineReason="Reordering, editing and cancelling need a connection."
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmSheet
					title="Cancel this operation?"
					message={`${truckLabel}, ${formatSchedule(operation)}. ${vehicleCount} will return to Approved: ${vehicleNames}. Recorded outcomes are kept.`}
					confirmLabel="Yes, cancel it"
					cancelLabel="Keep operation"
					isDestructive
					isLoading={save.isRunning}
					error={save.error}
					errorMessages={OPERATION_ERROR_MESSAGES}
					onConfirm={() => save.run({ id, version, status: "cancelled" })}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
