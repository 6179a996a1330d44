import { useForm } from "react-hook-form";

import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { Screen } from "../../../components/layout/Screen";
import { createAreaFormValues, createAreaRequest } from "../../../domain/areaDetails";
import { useUpdateArea } from "../../../hooks/admin/useAreaWrites";
import { useArea } from "../../../hooks/useArea";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { AREA_ERROR_MESSAGES } from "../../../messages/area";
import { pickFields } from "../../../utils/objects";
import { showSaveError } from "../showSaveError";
import { AreaFields } from "./AreaFields";

export function AreaDetailsScreen() {
	const area = useArea();
	const form = useForm({ defaultValues: createAreaFormValues(area) });
	const { dirtyFields, isDirty, isSubmitting } = form.formState;
	const { isSaved, markSaved } = useLeaveAfterSave();
	const update = useUpdateArea(area, { successMessage: "Area saved" });

	const submit = form.handleSubmit(async (values) => {
		const changes = pickFields(createAreaRequest(values), Object.keys(dirtyFields));
		const { isSuccess, error } = await update.run(changes);
		if (isSuccess) markSaved();
		else showSaveError(form, error, AREA_ERROR_MESSAGES);
	});

	return (
		<Screen
			title="Area details"
			offlineMessage="Offline"
			footer={
				<OnlineButton
					label="Save area"
					isDisabled={!isDirty}
					isLoading={isSubmitting}
					onPress={submit}
				/>
			}
		>
			<AreaFields form={form} />
			<DiscardGuard isActive={isDirty && !isSaved} />
		</Screen>
	);
}
