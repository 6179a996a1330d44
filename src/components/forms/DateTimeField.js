import { useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { formatDate, formatTime } from "../../messages/format";
import { Field } from "./Field";
import { InputButton } from "./InputButton";

const MODES = {
	date: { icon: "calendar-outline", format: formatDate },
	time: { icon: "time-outline", format: formatTime },
};

/** `value` is a Date, of which `mode` ("date" or "time") selects the part to edit. */
export function DateTimeField({ mode, value, minimumDate, maximumDate, onChange, ...fieldProps }) {
	const { DateTimePicker } = useAdapters();
	const [isOpen, setIsOpen] = useState(false);
	const { icon, format } = MODES[mode];

	function confirmValue(date) {
		setIsOpen(false);
		onChange(date);
	}

	return (
		<Field {...fieldProps}>
			<InputButton
				label={fieldProps.label}
				text={format(value)}
				icon={icon}
				hasError={Boolean(fieldProps.error)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<DateTimePicker
					mode={mode}
					value={value}
					minimumDate={minimumDate}
					maximumDate={maximumDate}
					onConfirm={confirmValue}
					onCancel={() => setIsOpen(false)}
				/>
			)}
		</Field>
	);
}
