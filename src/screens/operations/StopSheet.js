import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { ModalSheet } from "../../components/feedback/ModalSheet";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { isStopPending, isStopWithdrawn } from "../../domain/operations";
import { useSaveOperation } from "../../hooks/operations/useSaveOperation";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { getErrorMessage } from "../../messages/errors";
import { describeWithdrawal, OPERATION_ERROR_MESSAGES } from "../../messages/operations";
import { buildMoveActions, StopActions } from "./StopActions";

function RemovalConfirmation({ operation, stop, onClose }) {
	const save = useSaveOperation({ successMessage: "Stop removed", showsErrorToast: false });

	async function removeStop() {
		const reportIds = operation.reportIds.filter((reportId) => reportId !== stop.reportId);
		const { id, version } = operation;
		const { isSuccess } = await save.run({ id, version, reportIds });
		if (isSuccess) onClose();
	}

	return (
		<>
			<ReportSummary report={stop.report} badge={null} />
			<AppText color="textSecondary">
				The vehicle returns to Approved and can join another operation.
			</AppText>
			{save.error && (
				<Callout tone="error" message={getErrorMessage(save.error, OPERATION_ERROR_MESSAGES)} />
			)}
			<OnlineButton
				label="Remove stop"
				variant="destructive"
				isLoading={save.isRunning}
				onPress={removeStop}
			/>
			<Button label="Keep stop" variant="secondary" onPress={onClose} />
		</>
	);
}

/** What the crew can do with one stop. `movableIds` are the stops that it can swap with. */
export function StopSheet({ operation, stop, isNext, movableIds, onChoose, onReorder, onClose }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const [isRemoving, setIsRemoving] = useState(false);
	const { reportId } = stop;
	const isPending = isStopPending(stop);
	const offlineReason = isOnline ? undefined : "Needs a connection";
	const onlyStopReason =
		operation.reportIds.length === 1 ? "It is the only stop. Cancel the operation." : undefined;

	function openRoute(name, params) {
		onClose();
		navigation.push(name, { reportId, ...params });
	}
	const openOutcome = (outcome) => openRoute("Outcome", { operationId: operation.id, outcome });

	const actions = [
		isPending && !isNext && { label: "Go here next", icon: "navigate", onPress: onChoose },
		...buildMoveActions(movableIds, reportId, onReorder).map((action) => ({
			...action,
			disabledReason: offlineReason,
		})),
		{ label: "Open report", icon: "document-text", onPress: () => openRoute("ReportDetail") },
		isStopWithdrawn(stop) &&
			operation.isStarted &&
			stop.report?.status !== "collected" && {
				label: "Already on the truck",
				icon: "alert-circle",
				tone: "warning",
				onPress: () => openOutcome("collected"),
			},
		isPending && {
			label: "Remove from operation",
			icon: "trash",
			tone: "error",
			disabledReason: onlyStopReason ?? offlineReason,
			onPress: () => setIsRemoving(true),
		},
	].filter(Boolean);

	if (isRemoving && isPending) {
		return (
			<ModalSheet title="Remove this stop?" onClose={onClose}>
				<RemovalConfirmation operation={operation} stop={stop} onClose={onClose} />
			</ModalSheet>
		);
	}
	return (
		<ModalSheet title={stop.number ? `Stop ${stop.number}` : "Former stop"} onClose={onClose}>
			{isStopWithdrawn(stop) && <Callout tone="warning" message={describeWithdrawal(stop)} />}
			{stop.report ? (
				<StopActions stop={stop} actions={actions} />
			) : (
				<AppText color="textSecondary">
					This report is no longer available to crews. If the vehicle is already on the truck, phone
					an approver.
				</AppText>
			)}
		</ModalSheet>
	);
}
