import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormField } from "../../components/forms/FormField";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { crossesMidnight, serializeDate } from "../../domain/schedule";
import { formatTime } from "../../messages/format";
import { OPERATION_FIELD_ERROR_MESSAGES } from "../../messages/operations";
import { TruckField } from "./TruckField";

function DateField({ value, onChange, today, ...fieldProps }) {
	return (
		<DateTimeField
			mode="date"
			value={parseISO(value)}
			minimumDate={min([parseISO(today), parseISO(value)])}
			onChange={(date) => onChange(serializeDate(date))}
			{...fieldProps}
		/>
	);
}

function TimeField({ value, onChange, ...fieldProps }) {
	// The picker needs a whole date. On this one, no clock change skips an hour.
	return (
		<DateTimeField
			mode="time"
			value={parseISO(`2001-01-15T${value}`)}
			onChange={(date) => onChange(formatTime(date))}
			style={styles.time}
			{...fieldProps}
		/>
	);
}

function validateWindowEnd(windowEnd, { windowStart }) {
	return windowEnd !== windowStart || OPERATION_FIELD_ERROR_MESSAGES.empty_window;
}

/** When an operation runs and who runs it. `today` is the area's current date. */
export function PlanFields({ control, today }) {
	const [windowStart, windowEnd] = useWatch({ control, name: ["windowStart", "windowEnd"] });
	return (
		<Card>
			<FormField as={DateField} control={control} name="date" label="Date" today={today} />
			<Row gap="md" wraps style={styles.window}>
				<FormField
					as={TimeField}
					control={control}
					name="windowStart"
					label="From"
					rules={{ deps: "windowEnd" }}
				/>
				<FormField
					as={TimeField}
					control={control}
					name="windowEnd"
					label="Until"
					hint={crossesMidnight({ windowStart, windowEnd }) ? "The next day" : undefined}
					rules={{ validate: validateWindowEnd }}
				/>
			</Row>
			<TruckField control={control} />
			<FormField
				control={control}
				name="crewNote"
				label="Crew note (optional)"
				multiline
				inputStyle={styles.note}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	window: { alignItems: "flex-start" },
	time: { flexGrow: 1, flexBasis: 110 },
	note: { minHeight: 68 },
});
