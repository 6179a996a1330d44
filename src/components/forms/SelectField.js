import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { Button } from "../Button";
import { ModalSheet } from "../feedback/ModalSheet";
import { Field } from "./Field";
import { InputButton } from "./InputButton";

/** A single choice through the platform's picker. `value` is always one of `options`. */
export function SelectField({ options, value, onChange, ...fieldProps }) {
	const { colors, isDark } = useAppearance();
	const [isWheelOpen, setIsWheelOpen] = useState(false);
	const { label, error } = fieldProps;
	const hasWheel = Platform.OS === "ios";
	const wheelProps = { themeVariant: isDark ? "dark" : "light", itemStyle: { color: colors.text } };

	const picker = (
		<Picker
			accessibilityLabel={label}
			prompt={label}
			selectedValue={value}
			onValueChange={(selectedValue) => onChange(selectedValue)}
			{...(hasWheel ? wheelProps : { style: styles.overlay })}
		>
			{Object.entries(options).map(([optionValue, option]) => (
				<Picker.Item key={optionValue} value={optionValue} label={option.label} />
			))}
		</Picker>
	);

	// iOS draws its picker as a wheel, shown in a sheet. Elsewhere the picker opens its own list,
	// so it lies over the field, transparent, and takes the tap.
	return (
		<Field {...fieldProps}>
			<View>
				<View aria-hidden={!hasWheel}>
					<InputButton
						label={label}
						text={options[value].label}
						hasError={Boolean(error)}
						hasChevron
						onPress={hasWheel ? () => setIsWheelOpen(true) : undefined}
					/>
				</View>
				{!hasWheel && picker}
			</View>
			{isWheelOpen && (
				<ModalSheet title={label} onClose={() => setIsWheelOpen(false)}>
					{picker}
					<Button label="Done" onPress={() => setIsWheelOpen(false)} />
				</ModalSheet>
			)}
		</Field>
	);
}

const styles = StyleSheet.create({
	overlay: {
		position: "absolute",
		width: "100%",
		height: "100%",
		// TalkBack skips a view whose opacity is 0.
		opacity: Platform.OS === "android" ? 0.01 : 0,
	},
});
