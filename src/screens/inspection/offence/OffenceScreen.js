import { isFuture } from "date-fns/isFuture";

import { ChoiceChips } from "../../../components/forms/ChoiceChips";
import { FormField } from "../../../components/forms/FormField";
import { SelectField } from "../../../components/forms/SelectField";
import { Card } from "../../../components/layout/Card";
import { createOffencePayload, createOffenceValues } from "../../../domain/offence";
import { useNewOffenceId } from "../../../hooks/inspection/useNewOffenceId";
import { useRecordForm } from "../../../hooks/inspection/useRecordForm";
import { OFFENCE_CONDITION_OPTIONS, OFFENCE_TYPE_OPTIONS } from "../../../messages/options";
import { RecordFormGate } from "../RecordFormGate";
import { RecordFormScreen } from "../RecordFormScreen";
import { ObservedAtField } from "./ObservedAtField";
import { OffencePositionField } from "./OffencePositionField";

const MOTIVE_RULES = {
	validate: (motive, { type }) =>
		type !== "other" || Boolean(motive.trim()) || "Describe the offence",
};
const OBSERVED_AT_RULES = {
	validate: (instant) => !isFuture(new Date(instant)) || "The time can't be in the future",
};

function OffenceForm({ report, offenceId, ...screenProps }) {
	const newOffenceId = useNewOffenceId(report);
	const editor = useRecordForm(
		{ type: "offence", reportId: report.id, recordId: offenceId ?? newOffenceId },
		{ createValues: createOffenceValues, successMessage: "Offence saved" },
	);
	const { control, setValue } = editor.form;

	return (
		<RecordFormScreen
			report={report}
			editor={editor}
			saveLabel="Save offence"
			createPayload={(values) => createOffencePayload(values, report)}
			{...screenProps}
		>
			<Card>
				<FormField
					as={SelectField}
					control={control}
					name="type"
					label="Offence type"
					options={OFFENCE_TYPE_OPTIONS}
				/>
				<FormField
					control={control}
					name="motive"
					label="Motive"
					placeholder="What you saw, such as flat tyres"
					rules={MOTIVE_RULES}
					multiline
				/>
				<FormField
					as={ChoiceChips}
					control={control}
					name="conditions"
					label="Conditions"
					options={OFFENCE_CONDITION_OPTIONS}
				/>
			</Card>
			<Card>
				<FormField
					as={OffencePositionField}
					control={control}
					name="position"
					label="Position"
					report={report}
					onFix={(position) => setValue("position", position)}
				/>
			</Card>
			<Card>
				<FormField
					as={ObservedAtField}
					control={control}
					name="observedAt"
					rules={OBSERVED_AT_RULES}
				/>
			</Card>
		</RecordFormScreen>
	);
}

export function OffenceScreen({ route }) {
	const title = route.params.offenceId ? "Offence" : "New offence";
	return <RecordFormGate as={OffenceForm} title={title} {...route.params} />;
}
