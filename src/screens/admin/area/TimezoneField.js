import { useState } from "react";
import { Keyboard } from "react-native";

import { Field } from "../../../components/forms/Field";
import { InputButton } from "../../../components/forms/InputButton";
import { describeTimezone } from "../../../messages/area";
import { TimezonePicker } from "./TimezonePicker";

export function TimezoneField({ value, onChange, ...fieldProps }) {
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function openPicker() {
		Keyboard.dismiss();
		setIsPickerOpen(true);
	}

	function selectTimezone(name) {
		setIsPickerOpen(false);
		onChange(name);
	}

	return (
		<Field {...fieldProps}>
			<InputButton
				label={fieldProps.label}
				text={describeTimezone(value)}
				icon="globe-outline"
				hasError={Boolean(fieldProps.error)}
				hasChevron
				onPress={openPicker}
			/>
			{isPickerOpen && (
				<TimezonePicker
					selectedName={value}
					onSelect={selectTimezone}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</Field>
	);
}
