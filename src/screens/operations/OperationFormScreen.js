import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useAnimatedRef } from "react-native-reanimated";

import { Callout } from "../../components/feedback/Callout";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { FormField } from "../../components/forms/FormField";
import { Screen } from "../../components/layout/Screen";
import { buildDraftStops, isCandidate, MAX_STOP_COUNT } from "../../domain/operations";
import { getDefaultSchedule } from "../../domain/schedule";
import { isOperationOpen } from "../../domain/statuses";
import { pickPlan, useOperationEditor } from "../../hooks/operations/useOperationEditor";
import { useReports } from "../../hooks/reports/useReports";
import { useAreaClock } from "../../hooks/useAreaClock";
import { OPERATION_FIELD_ERROR_MESSAGES } from "../../messages/operations";
import { applyFieldErrors } from "../../utils/forms";
import { OperationConflict } from "./OperationConflict";
import { PlanFields } from "./PlanFields";
import { StopsField } from "./StopsField";

function validateStops(stops) {
	if (stops.length === 0) return "Choose at least one vehicle";
	const unavailableStop = stops.find(({ state }) => state === "unavailable");
	return !unavailableStop || `Remove stop ${unavailableStop.number}: it is no longer available`;
}

export function OperationFormScreen({ navigation, route }) {
	const { operationId, reportIds: initialReportIds = [] } = route.params ?? {};
	const clock = useAreaClock();
	const reports = useReports();
	const scrollRef = useAnimatedRef();
	const editor = useOperationEditor(operationId);
	const { operation, base, conflict, isSaving } = editor;
	const form = useForm({
		defaultValues: base
			? pickPlan(base)
			: { ...getDefaultSchedule(clock), truckLabel: "", crewNote: "", reportIds: initialReportIds },
	});
	const { control } = form;
	const reportIds = useWatch({ control, name: "reportIds" });
	const [savedId, setSavedId] = useState(null);
	const discardGuard = <DiscardGuard isActive={form.formState.isDirty && !savedId} />;
	const hasEnded = Boolean(operation) && !isOperationOpen(operation) && !isSaving && !savedId;

	// It leaves after the render that turns the guard off.
	useEffect(() => {
		if (!savedId) return;
		if (operationId) navigation.goBack();
		else navigation.replace("OperationDetail", { operationId: savedId });
	}, [savedId, operationId, navigation]);

	function finishSave({ isSuccess, result, error }) {
		if (isSuccess) setSavedId(result.id);
		else applyFieldErrors(form, error, OPERATION_FIELD_ERROR_MESSAGES);
	}

	async function saveChoices(plan) {
		form.reset(plan, { keepDefaultValues: true });
		finishSave(await editor.resolveConflict(plan));
	}

	if (conflict) {
		return (
			<>
				<OperationConflict conflict={conflict} isSaving={isSaving} onSave={saveChoices} />
				{discardGuard}
			</>
		);
	}
	return (
		<Screen
			ref={scrollRef}
			title={operationId ? "Edit operation" : "New operation"}
			offlineMessage="Offline. Planning needs a connection."
			footer={
				<OnlineButton
					label={operationId ? "Save operation" : "Create operation"}
					isLoading={isSaving}
					isDisabled={hasEnded}
					onPress={form.handleSubmit(async (plan) => finishSave(await editor.savePlan(plan)))}
				/>
			}
		>
			{hasEnded && (
				<Callout tone="warning" message="This operation has ended, so it can't be changed." />
			)}
			<PlanFields control={control} today={clock.date} />
			<FormField
				as={StopsField}
				control={control}
				name="reportIds"
				label={`Stops · ${reportIds.length} of ${MAX_STOP_COUNT}`}
				hint={reportIds.length > 1 ? "Drag to reorder, or tap a stop to move it." : undefined}
				stops={buildDraftStops(reportIds, operation, reports)}
				candidates={reports
					.filter((report) => isCandidate(report, operation))
					.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))}
				scrollRef={scrollRef}
				rules={{ validate: (ids) => validateStops(buildDraftStops(ids, operation, reports)) }}
			/>
			{discardGuard}
		</Screen>
	);
}
