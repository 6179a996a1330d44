import { StyleSheet } from "react-native";

import { DateTimeField } from "../../../components/forms/DateTimeField";
import { Field } from "../../../components/forms/Field";
import { Row } from "../../../components/layout/Row";

/** The date and the time of `value`, an ISO instant. */
export function ObservedAtField({ value, onChange, ...fieldProps }) {
	const partProps = {
		value: new Date(value),
		onChange: (date) => onChange(date.toISOString()),
		style: styles.part,
	};
	return (
		<Field {...fieldProps}>
			<Row gap="md" wraps>
				<DateTimeField mode="date" label="Observed on" maximumDate={new Date()} {...partProps} />
				<DateTimeField mode="time" label="Time" {...partProps} />
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create({
	part: { flexGrow: 1 },
});
