import { memo } from "react";
import { StyleSheet } from "react-native";

import { ChoiceChips } from "../../../components/forms/ChoiceChips";
import { ChoiceTiles } from "../../../components/forms/ChoiceTiles";
import { FormField } from "../../../components/forms/FormField";
import { SelectField } from "../../../components/forms/SelectField";
import { Card } from "../../../components/layout/Card";
import { isValidPlate, isValidVin } from "../../../domain/identifiers";
import { getFieldErrorMessage } from "../../../messages/errors";
import {
	RECOVERY_FLAG_OPTIONS,
	VALUE_BAND_OPTIONS,
	VEHICLE_CONDITION_OPTIONS,
	VEHICLE_TYPE_OPTIONS,
} from "../../../messages/options";
import { fonts } from "../../../theme/typography";
import { ColourField } from "./ColourField";
import { MakeModelFields } from "./MakeModelFields";

const PLATE_RULES = {
	validate: (text) =>
		isValidPlate(text) || `${getFieldErrorMessage("invalid_plate")}. Put a partial plate in Notes.`,
};
const VIN_RULES = { validate: (text) => isValidVin(text) || getFieldErrorMessage("invalid_vin") };

function IdentifierField(props) {
	return (
		<FormField
			autoCapitalize="characters"
			autoComplete="off"
			autoCorrect={false}
			inputStyle={styles.identifier}
			{...props}
		/>
	);
}

/** `missingMessages` has, by field name, the message for each field that submission still needs. */
export const SheetFields = memo(function SheetFields({ form, missingMessages }) {
	const { control } = form;
	return (
		<>
			<Card>
				<IdentifierField
					control={control}
					name="plate"
					label="Plate (optional)"
					rules={PLATE_RULES}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("make")}
				/>
				<MakeModelFields form={form} missingMessages={missingMessages} />
				<FormField as={ColourField} control={control} name="colour" label="Colour" />
			</Card>
			<Card>
				<FormField
					as={ChoiceTiles}
					control={control}
					name="condition"
					label="Condition"
					options={VEHICLE_CONDITION_OPTIONS}
					{...(missingMessages.condition && { error: missingMessages.condition })}
				/>
				<FormField
					as={ChoiceTiles}
					control={control}
					name="valueBand"
					label="Estimated value"
					options={VALUE_BAND_OPTIONS}
				/>
				<FormField
					as={SelectField}
					control={control}
					name="type"
					label="Vehicle type"
					options={VEHICLE_TYPE_OPTIONS}
				/>
			</Card>
			<Card>
				<FormField
					as={ChoiceChips}
					control={control}
					name="recoveryFlags"
					label="For the crew"
					options={RECOVERY_FLAG_OPTIONS}
				/>
				<IdentifierField
					control={control}
					name="vin"
					label="VIN (optional)"
					hint="Usually at the base of the windscreen or on the door pillar."
					rules={VIN_RULES}
					returnKeyType="done"
				/>
				<FormField
					control={control}
					name="notes"
					label="Notes (optional)"
					placeholder="A partial plate, stickers, contents"
					multiline
				/>
			</Card>
		</>
	);
});

const styles = StyleSheet.create({
	identifier: { fontFamily: fonts.bold, letterSpacing: 1.2 },
});
