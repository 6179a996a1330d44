import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { TextField } from "../../../components/forms/TextField";
import { Touchable } from "../../../components/Touchable";
import { useAppearance } from "../../../context/AppearanceContext";
import { radii, spacing } from "../../../theme/metrics";
import { VEHICLE_COLORS } from "../../../theme/vehicleColors";

const LARGE_FONT_SCALE = 1.2;

const Swatch = memo(function Swatch({ name, isSelected, onSelect }) {
	const { colors } = useAppearance();
	const { fontScale } = useWindowDimensions();
	const paint = { backgroundColor: VEHICLE_COLORS[name], borderColor: colors.inputOutline };
	return (
		<Touchable
			role="radio"
			aria-label={name}
			aria-checked={isSelected}
			onPress={() => onSelect(name)}
			style={[styles.swatch, fontScale > LARGE_FONT_SCALE && styles.wideSwatch]}
		>
			<View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
				<View style={[styles.disc, paint]} />
			</View>
			<AppText
				variant={isSelected ? "secondaryStrong" : "secondary"}
				color={isSelected ? "accent" : "textSecondary"}
			>
				{name}
			</AppText>
		</Touchable>
	);
});

/** Free text that the swatches below it fill in. */
export function ColourField({ value, onChange, ...inputProps }) {
	return (
		<View style={styles.container}>
			<TextField
				value={value}
				onChangeText={onChange}
				placeholder="Choose below or type"
				returnKeyType="done"
				{...inputProps}
			/>
			<View role="radiogroup" aria-label="Common colours" style={styles.swatches}>
				{Object.keys(VEHICLE_COLORS).map((name) => (
					<Swatch
						key={name}
						name={name}
						isSelected={name.toLowerCase() === value.trim().toLowerCase()}
						onSelect={onChange}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.md },
	swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
	swatch: { width: "20%", alignItems: "center" },
	wideSwatch: { width: "33%" },
	ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: "transparent" },
	disc: { width: 32, height: 32, borderRadius: radii.pill, borderWidth: StyleSheet.hairlineWidth },
});
