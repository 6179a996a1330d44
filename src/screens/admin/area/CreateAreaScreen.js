import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { ConnectionNotice } from "../../../components/account/ConnectionNotice";
import { Intro } from "../../../components/account/Intro";
import { Button } from "../../../components/Button";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { Screen } from "../../../components/layout/Screen";
import { createAreaFormValues, createAreaRequest } from "../../../domain/areaDetails";
import { serializeRings } from "../../../domain/boundary";
import { useCreateArea } from "../../../hooks/admin/useAreaWrites";
import { useBoundaryEditor } from "../../../hooks/admin/useBoundaryEditor";
import { AREA_ERROR_MESSAGES } from "../../../messages/area";
import { applyFieldErrors } from "../../../utils/forms";
import { AreaFields } from "./AreaFields";
import { BoundaryEditorLayout } from "./BoundaryEditorLayout";

/** Makes every way of going back return to the previous step. */
function StepGuard({ onBack }) {
	usePreventRemove(true, onBack);
	return null;
}

/** Two steps, details and boundary, in one route so that neither loses its input. */
export function CreateAreaScreen() {
	const form = useForm({ defaultValues: createAreaFormValues() });
	const { isDirty } = form.formState;
	const editor = useBoundaryEditor();
	const createArea = useCreateArea();
	const [step, setStep] = useState("details");

	async function submitArea() {
		const request = { ...createAreaRequest(form.getValues()), ...serializeRings(editor.rings) };
		const { error } = await createArea.run(request);
		if (applyFieldErrors(form, error, AREA_ERROR_MESSAGES)) setStep("details");
		else editor.setError(error);
	}

	if (step === "boundary") {
		return (
			<BoundaryEditorLayout
				title="Draw the boundary"
				editor={editor}
				submitProps={{ label: "Create area", isLoading: createArea.isRunning, onPress: submitArea }}
			>
				<StepGuard onBack={() => setStep("details")} />
			</BoundaryEditorLayout>
		);
	}

	return (
		<Screen
			title="Create your area"
			footer={
				<Button label="Next: the boundary" onPress={form.handleSubmit(() => setStep("boundary"))} />
			}
		>
			<ConnectionNotice message="Creating the area needs a connection." />
			<Intro
				icon="map-outline"
				title="Where does your team work?"
				message="Name the area now. Next you draw its boundary, or import it from a GeoJSON file."
			/>
			<AreaFields form={form} />
			<DiscardGuard isActive={isDirty || editor.isDirty} />
		</Screen>
	);
}
