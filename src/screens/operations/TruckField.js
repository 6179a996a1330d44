import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "../../components/Chip";
import { TextField } from "../../components/forms/TextField";
import { Row } from "../../components/layout/Row";
import { listRecentTrucks } from "../../domain/operations";
import { useOperations } from "../../hooks/operations/useOperations";
import { spacing } from "../../theme/metrics";
import { requireText } from "../../utils/forms";

const RULES = requireText("Enter the truck's name or number");

/** The truck's label. While it is empty, the area's recent trucks are offered below it. */
export function TruckField({ control }) {
	const { field, fieldState } = useController({ control, name: "truckLabel", rules: RULES });
	const { ref, value, onChange, onBlur } = field;
	const recentTrucks = listRecentTrucks(useOperations());
	return (
		<View style={styles.field}>
			<TextField
				ref={ref}
				label="Truck"
				icon="bus-outline"
				placeholder="Name or number"
				returnKeyType="done"
				value={value}
				error={fieldState.error?.message}
				onChangeText={onChange}
				onBlur={onBlur}
			/>
			{!value && recentTrucks.length > 0 && (
				<Row wraps style={styles.suggestions}>
					{recentTrucks.map((label) => (
						<Chip key={label} role="button" label={label} onPress={() => onChange(label)} />
					))}
				</Row>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: spacing.xs },
	suggestions: { rowGap: 0 },
});
