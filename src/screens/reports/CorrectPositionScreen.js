import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Callout } from "../../components/feedback/Callout";
import { FormField } from "../../components/forms/FormField";
import { Card } from "../../components/layout/Card";
import { ReportGate } from "../../components/reports/ReportGate";
import { useCorrectPosition } from "../../hooks/reports/useReportWrites";
import { formatCoordinates } from "../../messages/format";
import { PositionField } from "./forms/PositionField";
import { isActionSettling, ReportActionForm } from "./forms/ReportActionForm";
import { useActionBlocker } from "./forms/useActionBlocker";

const TITLE = "Correct position";

/** An address that is only the coordinates would be wrong once the pin moves, so it is left out. */
function getFormValues({ lat, lng, address }) {
	const position = { lat, lng };
	return { position, address: address === formatCoordinates(position) ? "" : address };
}

function PositionForm({ report }) {
	const [defaultValues] = useState(() => getFormValues(report));
	const form = useForm({ defaultValues });
	const correctPosition = useCorrectPosition(report.id);
	const blocker = useActionBlocker(report, "correctPosition");
	const isMovedByOthers =
		!isActionSettling(form, correctPosition) && !isEqual(getFormValues(report), defaultValues);

	const savePosition = ({ position: { lat, lng }, address }) =>
		correctPosition.run({ lat, lng, address: address.trim() || null, version: report.version });

	return (
		<ReportActionForm
			title={TITLE}
			form={form}
			action={correctPosition}
			blocker={blocker}
			hasUnsavedInput={form.formState.isDirty}
			buttonProps={{ label: "Save position" }}
			onSubmit={savePosition}
		>
			{isMovedByOthers && (
				<Callout
					tone="warning"
					title="Updated by someone else"
					message={`It is now at ${report.address}. Saving replaces that with what you see here.`}
				/>
			)}
			<Card>
				<FormField as={PositionField} control={form.control} name="position" />
				<FormField
					control={form.control}
					name="address"
					label="Address"
					hint="Leave it empty to use the nearest known address."
					autoCapitalize="words"
					returnKeyType="done"
				/>
			</Card>
		</ReportActionForm>
	);
}

export function CorrectPositionScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <PositionForm report={report} />}
		</ReportGate>
	);
}
