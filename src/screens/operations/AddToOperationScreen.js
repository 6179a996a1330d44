import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { EmptyState } from "../../components/feedback/EmptyState";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { ChoiceList } from "../../components/forms/ChoiceList";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ReportGate } from "../../components/reports/ReportGate";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { isSchedulable, MAX_STOP_COUNT } from "../../domain/operations";
import { sortBySchedule } from "../../domain/schedule";
import { useOperations } from "../../hooks/operations/useOperations";
import { useSaveOperation } from "../../hooks/operations/useSaveOperation";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { getErrorMessage } from "../../messages/errors";
import { formatCount, joinParts } from "../../messages/format";
import {
	formatSchedule,
	OPERATION_ERROR_MESSAGES,
	PLANNING_OFFLINE_MESSAGE,
} from "../../messages/operations";
import { OPERATION_STATUS_OPTIONS } from "../../messages/options";

const TITLE = "Add to operation";

function canAddStop(operation) {
	return !operation.isFinished && operation.reportIds.length < MAX_STOP_COUNT;
}

function buildOption(operation) {
	const status = OPERATION_STATUS_OPTIONS[operation.status];
	const stopCount = formatCount(operation.reportIds.length, "stop");
	return {
		label: formatSchedule(operation),
		icon: status.icon,
		description: joinParts(operation.truckLabel, stopCount, status.label),
	};
}

function OperationChoice({ report }) {
	const navigation = useNavigation();
	const operations = sortBySchedule(useOperations().filter(canAddStop));
	const [selectedId, setSelectedId] = useState(operations.length === 1 ? operations[0].id : null);
	const selectedOperation = operations.find(({ id }) => id === selectedId);
	const save = useSaveOperation({
		successMessage: "Added to the operation",
		showsErrorToast: false,
	});
	const { isSaved, markSaved } = useLeaveAfterSave();
	const isBusy = save.isRunning || isSaved;
	const isAvailable = isSchedulable(report) || isBusy;

	async function addReport() {
		const { id, version, reportIds } = selectedOperation;
		const { isSuccess } = await save.run({ id, version, reportIds: [...reportIds, report.id] });
		if (isSuccess) markSaved();
	}

	const footer = isAvailable && (
		<>
			{save.error && (
				<Callout tone="error" message={getErrorMessage(save.error, OPERATION_ERROR_MESSAGES)} />
			)}
			<Button
				label="New operation"
				icon="add"
				variant={operations.length > 0 ? "secondary" : "primary"}
				onPress={() => navigation.replace("OperationForm", { reportIds: [report.id] })}
			/>
			{operations.length > 0 && (
				<OnlineButton
					label="Add as last stop"
					isDisabled={!selectedOperation}
					isLoading={isBusy}
					onPress={addReport}
				/>
			)}
		</>
	);

	return (
		<Screen title={TITLE} footer={footer} offlineMessage={PLANNING_OFFLINE_MESSAGE}>
			<Card>
				<ReportSummary report={report} />
			</Card>
			{!isAvailable && (
				<Callout tone="warning" message="This vehicle has just been scheduled or put on hold." />
			)}
			{isAvailable && operations.length === 0 && (
				<EmptyState
					icon="calendar-outline"
					title="No operation to add it to"
					message="Plan a new one that starts with this vehicle."
				/>
			)}
			{isAvailable && operations.length > 0 && (
				<Card>
					<ChoiceList
						label="Operation"
						options={Object.fromEntries(operations.map((item) => [item.id, buildOption(item)]))}
						value={selectedId}
						onChange={setSelectedId}
					/>
				</Card>
			)}
		</Screen>
	);
}

export function AddToOperationScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <OperationChoice report={report} />}
		</ReportGate>
	);
}
