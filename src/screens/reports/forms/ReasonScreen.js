import { useForm, useWatch } from "react-hook-form";

import { AppText } from "../../../components/AppText";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { ReportGate } from "../../../components/reports/ReportGate";
import { ReportSummary } from "../../../components/reports/ReportSummary";
import { ReportActionForm } from "./ReportActionForm";
import { useActionBlocker } from "./useActionBlocker";

function ReasonForm({
	report,
	actionName,
	action,
	describeConsequence,
	reasonOptions,
	renderFollowUp,
	onSubmit = action.run,
	...frameProps
}) {
	const form = useForm({ defaultValues: { ...(reasonOptions && { reasonCode: null }), note: "" } });
	const { control } = form;
	const reasonCode = useWatch({ control, name: "reasonCode" });
	const hasNote = useWatch({ control, compute: ({ note }) => note.trim() !== "" });
	const blocker = useActionBlocker(report, actionName);
	const needsNote = (code) => !reasonOptions || code === "other";
	const validateNote = (text, values) =>
		!needsNote(values.reasonCode) || Boolean(text.trim()) || "Enter the reason";
	const optionalNoteLabel = needsNote(reasonCode) ? "Note" : "Note (optional)";

	return (
		<ReportActionForm
			form={form}
			action={action}
			blocker={blocker}
			hasUnsavedInput={hasNote}
			onSubmit={(values) => onSubmit({ ...values, note: values.note.trim() })}
			{...frameProps}
		>
			<Card>
				<ReportSummary report={report} />
				<AppText variant="secondary" color="textSecondary">
					{describeConsequence(report)}
				</AppText>
			</Card>
			<Card>
				{reasonOptions && (
					<FormField
						as={ChoiceList}
						control={control}
						name="reasonCode"
						label="Reason"
						options={reasonOptions}
						rules={{ required: "Choose a reason", deps: "note" }}
					/>
				)}
				{renderFollowUp?.(report, reasonCode)}
				<FormField
					control={control}
					name="note"
					label={reasonOptions ? optionalNoteLabel : "Reason"}
					multiline
					rules={{ validate: validateNote }}
				/>
			</Card>
		</ReportActionForm>
	);
}

/**
 * Confirms `action` on a named vehicle, with one of `reasonOptions` and a note. Without options the
 * note is the reason. `renderFollowUp(report, reasonCode)` adds content below the reasons.
 */
export function ReasonScreen({ reportId, title, ...formProps }) {
	return (
		<ReportGate reportId={reportId} title={title}>
			{(report) => <ReasonForm title={title} report={report} {...formProps} />}
		</ReportGate>
	);
}
