import { ChoiceList } from "../../components/forms/ChoiceList";
import { FormField } from "../../components/forms/FormField";
import { PhotoField } from "../../components/forms/PhotoField";
import { Card } from "../../components/layout/Card";
import { COLLECTION_FAILURE_OPTIONS } from "../../messages/options";

function validateNote(note, { reasonCode }) {
	return reasonCode !== "other" || Boolean(note.trim()) || "Say what stopped the collection";
}

export function OutcomeFields({ outcome, control }) {
	if (outcome === "collected") {
		return (
			<Card>
				<FormField
					control={control}
					name="destination"
					label="Taken to (optional)"
					icon="business-outline"
					placeholder="Pound or yard"
					returnKeyType="done"
				/>
				<FormField as={PhotoField} control={control} name="photo" label="Photo (optional)" />
			</Card>
		);
	}
	return (
		<Card>
			{outcome === "collection_failed" && (
				<FormField
					as={ChoiceList}
					control={control}
					name="reasonCode"
					label="Reason"
					options={COLLECTION_FAILURE_OPTIONS}
					rules={{ required: "Choose a reason" }}
				/>
			)}
			<FormField
				control={control}
				name="note"
				label={outcome === "not_found" ? "Note (optional)" : "Note for the next crew"}
				multiline
				rules={{ validate: validateNote }}
			/>
		</Card>
	);
}
