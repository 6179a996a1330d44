import NativeDateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "../components/Button";
import { ModalSheet } from "../components/feedback/ModalSheet";
import { useAppearance } from "../context/AppearanceContext";
import { clampDate } from "./clampDate";

/** Opens the system dialog once; the library's component reopens it on each render. */
function AndroidPicker({ onConfirm, onCancel, ...pickerProps }) {
	const confirm = useEffectEvent(onConfirm);
	const cancel = useEffectEvent(onCancel);
	const [options] = useState(pickerProps);

	useEffect(() => {
		DateTimePickerAndroid.open({
			...options,
			onValueChange: (event, date) => confirm(date),
			onDismiss: () => cancel(),
			onError: () => cancel(),
		});
		return () => {
			DateTimePickerAndroid.dismiss(options.mode);
		};
	}, [options]);

	return null;
}

function IosPicker({ value, onConfirm, onCancel, ...pickerProps }) {
	const { colors, isDark } = useAppearance();
	const [selectedDate, setSelectedDate] = useState(value);
	const isDate = pickerProps.mode === "date";

	return (
		<ModalSheet title={isDate ? "Choose a date" : "Choose a time"} onClose={onCancel}>
			<NativeDateTimePicker
				{...pickerProps}
				value={selectedDate}
				display={isDate ? "inline" : "spinner"}
				themeVariant={isDark ? "dark" : "light"}
				accentColor={colors.accent}
				onValueChange={(event, date) => setSelectedDate(date)}
				style={styles.picker}
			/>
			<Button label="Done" onPress={() => onConfirm(selectedDate)} />
		</ModalSheet>
	);
}

export function DateTimePicker({ onConfirm, ...pickerProps }) {
	const { minimumDate, maximumDate } = pickerProps;
	const Picker = Platform.OS === "android" ? AndroidPicker : IosPicker;

	// Android's time dialog ignores both limits.
	function confirmWithinLimits(date) {
		onConfirm(clampDate(date, minimumDate, maximumDate));
	}

	return <Picker {...pickerProps} onConfirm={confirmWithinLimits} />;
}

const styles = StyleSheet.create({
	picker: { alignSelf: "center" },
});
