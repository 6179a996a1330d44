import { StyleSheet } from "react-native";

import { Chip } from "../Chip";
import { Row } from "../layout/Row";
import { Field } from "./Field";

/** A multiple choice. `value` is a sorted array, as the server stores it. */
export function ChoiceChips({ options, value, onChange, ...fieldProps }) {
	function toggleOption(option) {
		const otherValues = value.filter((selected) => selected !== option);
		onChange(value.includes(option) ? otherValues : [...otherValues, option].sort());
	}

	return (
		<Field {...fieldProps}>
			<Row wraps style={styles.chips}>
				{Object.entries(options).map(([option, { label, icon }]) => (
					<Chip
						key={option}
						role="checkbox"
						label={label}
						icon={value.includes(option) ? "checkmark" : icon}
						isSelected={value.includes(option)}
						onPress={() => toggleOption(option)}
					/>
				))}
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create({
	chips: { rowGap: 0 },
});
