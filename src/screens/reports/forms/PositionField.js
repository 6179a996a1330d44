import { StyleSheet } from "react-native";

import { Field } from "../../../components/forms/Field";
import { PositionPicker } from "../../../components/maps/PositionPicker";
import { formatCoordinates, joinParts } from "../../../messages/format";

/** A form field whose `value` is a position, or null. */
export function PositionField({ value, onChange, ...fieldProps }) {
	const hint = value
		? joinParts(formatCoordinates(value), "Tap the map to move the pin")
		: "Tap the map where the vehicle is";
	return (
		<Field label="Position" hint={hint} {...fieldProps}>
			<PositionPicker position={value} onChange={onChange} style={styles.map} />
		</Field>
	);
}

const styles = StyleSheet.create({
	map: { height: 260 },
});
