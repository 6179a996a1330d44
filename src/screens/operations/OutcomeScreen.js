import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { FormDiscardGuard } from "../../components/forms/FormDiscardGuard";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ReportGate } from "../../components/reports/ReportGate";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { findStop, isStopPending, isStopWithdrawn } from "../../domain/operations";
import { useRecordOutcome } from "../../hooks/operations/useRecordOutcome";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import {
	CREW_OFFLINE_MESSAGE,
	describeWithdrawal,
	formatStopName,
	STOP_STATE_OPTIONS,
} from "../../messages/operations";
import { OperationGate } from "./OperationGate";
import { OutcomeFields } from "./OutcomeFields";
import { VehicleIdentity } from "./VehicleIdentity";

const OUTCOME_TEXTS = {
	collected: {
		title: "Confirm collection",
		prompt: "Check that this is the vehicle in front of you.",
		getConfirmLabel: (name) => `Mark ${name} collected`,
	},
	not_found: {
		title: "Vehicle not found",
		prompt: "This ends the case. If it is there but can't be lifted, choose Could not collect.",
		getConfirmLabel: (name) => `Mark ${name} not found`,
	},
	collection_failed: {
		title: "Could not collect",
		prompt: "The vehicle returns to Approved, with your reason for the next crew.",
		getConfirmLabel: (name) => `Leave ${name} in place`,
	},
};

function StopChangedCallout({ stop }) {
	if (isStopWithdrawn(stop)) {
		return <Callout tone="error" title="Leave this vehicle" message={describeWithdrawal(stop)} />;
	}
	const message = `This stop already has an outcome: ${STOP_STATE_OPTIONS[stop.state].label}.`;
	return <Callout tone="warning" message={message} />;
}

function OutcomeForm({ operation, report, outcome }) {
	const navigation = useNavigation();
	const stop = findStop(operation, report.id);
	const destination = outcome === "collected" ? operation.lastDestination : "";
	const { control, handleSubmit } = useForm({
		defaultValues: { photo: null, destination, reasonCode: null, note: "" },
	});
	const { title, prompt, getConfirmLabel } = OUTCOME_TEXTS[outcome];
	const name = formatStopName(report);
	const record = useRecordOutcome(
		{ operationId: operation.id, reportId: report.id },
		{ successMessage: `${name}: ${STOP_STATE_OPTIONS[outcome].label.toLowerCase()}` },
	);
	const [isLateCollection, setIsLateCollection] = useState(false);
	const { isSaved, markSaved } = useLeaveAfterSave();
	const hasStopChanged = !isStopPending(stop) && !record.isRunning && !isSaved;
	const allowsLateCollection = outcome === "collected" && stop.state !== "collected";
	const isBlocked = hasStopChanged && !(allowsLateCollection && isLateCollection);

	const submitOutcome = handleSubmit(async (values) => {
		const { isSuccess } = await record.run({ outcome, ...values });
		if (isSuccess) markSaved();
	});

	const blockedFooter = (
		<>
			{allowsLateCollection && (
				<Button
					label="It is already on the truck"
					variant="destructiveText"
					isCompact
					onPress={() => setIsLateCollection(true)}
				/>
			)}
			<Button label="Go back" onPress={() => navigation.goBack()} />
		</>
	);
	const confirmButton = (
		<Button
			label={getConfirmLabel(report.sheet?.plate ?? "this vehicle")}
			variant={outcome === "not_found" || isLateCollection ? "destructive" : "primary"}
			isLoading={record.isRunning || isSaved}
			onPress={submitOutcome}
		/>
	);

	return (
		<Screen
			title={title}
			offlineMessage={CREW_OFFLINE_MESSAGE}
			footer={isBlocked ? blockedFooter : confirmButton}
		>
			{isBlocked ? (
				<StopChangedCallout stop={stop} />
			) : (
				<AppText color="textSecondary">
					{isLateCollection
						? "Record this only if the vehicle has left the street. It is flagged to the approvers."
						: prompt}
				</AppText>
			)}
			{outcome === "collection_failed" ? (
				<Card>
					<ReportSummary report={report} badge={null} />
				</Card>
			) : (
				<VehicleIdentity report={report} />
			)}
			{!isBlocked && <OutcomeFields outcome={outcome} control={control} />}
			<FormDiscardGuard control={control} isEnabled={!isBlocked && !isSaved} />
		</Screen>
	);
}

/** The route's `reportId` fixes the vehicle, whatever happens to the operation's order. */
export function OutcomeScreen({ route }) {
	const { operationId, reportId, outcome } = route.params;
	return (
		<OperationGate operationId={operationId}>
			{(operation) => (
				<ReportGate reportId={reportId} title={OUTCOME_TEXTS[outcome].title}>
					{(report) => <OutcomeForm operation={operation} report={report} outcome={outcome} />}
				</ReportGate>
			)}
		</OperationGate>
	);
}
