import { useForm, useWatch } from "react-hook-form";
import { useAnimatedRef } from "react-native-reanimated";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { FormDiscardGuard } from "../../components/forms/FormDiscardGuard";
import { FormField } from "../../components/forms/FormField";
import { Screen } from "../../components/layout/Screen";
import { buildDraftStops, listCandidates, MAX_STOP_COUNT } from "../../domain/operations";
import { getDefaultSchedule } from "../../domain/schedule";
import { isOperationOpen } from "../../domain/statuses";
import { pickPlan, useOperationEditor } from "../../hooks/operations/useOperationEditor";
import { useReports } from "../../hooks/reports/useReports";
import { useAreaClock } from "../../hooks/useAreaClock";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { getErrorMessage } from "../../messages/errors";
import {
	describeHeldPlate,
	OPERATION_ERROR_MESSAGES,
	OPERATION_FIELD_ERROR_MESSAGES,
	PLANNING_OFFLINE_MESSAGE,
} from "../../messages/operations";
import { applyFieldErrors } from "../../utils/forms";
import { showErrorToast } from "../../utils/toasts";
import { OperationConflict } from "./OperationConflict";
import { PlanFields } from "./PlanFields";
import { StopsField } from "./StopsField";

function validateStops(stops) {
	if (stops.length === 0) return "Choose at least one vehicle";
	const unavailableStop = stops.find(({ state }) => state === "unavailable");
	return !unavailableStop || `Remove stop ${unavailableStop.number}: it is no longer available`;
}

function showSaveError(form, error) {
	if (error.code === "plate_held") {
		form.setError("reportIds", { message: describeHeldPlate(error) }, { shouldFocus: true });
	} else if (!applyFieldErrors(form, error, OPERATION_FIELD_ERROR_MESSAGES)) {
		showErrorToast(getErrorMessage(error, OPERATION_ERROR_MESSAGES));
	}
}

export function OperationFormScreen({ navigation, route }) {
	const { operationId, reportIds: initialReportIds = [] } = route.params ?? {};
	const clock = useAreaClock();
	const reports = useReports();
	const scrollRef = useAnimatedRef();
	const editor = useOperationEditor(operationId);
	const { operation, base, conflict } = editor;
	const form = useForm({
		defaultValues: base
			? pickPlan(base)
			: { ...getDefaultSchedule(clock), truckLabel: "", crewNote: "", reportIds: initialReportIds },
	});
	const { control } = form;
	const reportIds = useWatch({ control, name: "reportIds" });
	const detailRoute = { name: "OperationDetail", params: { operationId: editor.id } };
	const { isSaved, markSaved } = useLeaveAfterSave(operationId ? null : detailRoute);
	const isSaving = editor.isSaving || isSaved;
	const hasEnded = Boolean(operation) && !isOperationOpen(operation) && !isSaving;
	const discardGuard = <FormDiscardGuard control={control} isEnabled={!isSaved && !hasEnded} />;

	function finishSave({ isSuccess, error }) {
		if (isSuccess) markSaved();
		else if (error && error.code !== "version_conflict") showSaveError(form, error);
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

	const footer = hasEnded ? (
		<>
			<Callout tone="warning" message="This operation has ended, so it can't be changed." />
			<Button label="Go back" onPress={() => navigation.goBack()} />
		</>
	) : (
		<OnlineButton
			label={operationId ? "Save operation" : "Create operation"}
			isLoading={isSaving}
			onPress={form.handleSubmit(async (plan) => finishSave(await editor.savePlan(plan)))}
		/>
	);

	return (
		<Screen
			ref={scrollRef}
			title={operationId ? "Edit operation" : "New operation"}
			offlineMessage={PLANNING_OFFLINE_MESSAGE}
			footer={footer}
		>
			<PlanFields control={control} today={clock.date} />
			<FormField
				as={StopsField}
				control={control}
				name="reportIds"
				label={`Stops · ${reportIds.length} of ${MAX_STOP_COUNT}`}
				hint={reportIds.length > 1 ? "Drag to reorder, or tap a stop to move it." : undefined}
				stops={buildDraftStops(reportIds, operation, reports)}
				candidates={listCandidates(reports, operation)}
				scrollRef={scrollRef}
				rules={{ validate: (ids) => validateStops(buildDraftStops(ids, operation, reports)) }}
			/>
			{discardGuard}
		</Screen>
	);
}
