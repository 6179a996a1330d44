import { StyleSheet } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../theme/metrics";
import { Touchable } from "../Touchable";

/**
 * One option of a choice, outlined in the accent colour when it is selected.
 * `fill` names its palette colour otherwise; use "card" on the screen background.
 */
export function SelectionCard({
	label,
	role = "radio",
	fill = "input",
	isSelected,
	hasError,
	style,
	...props
}) {
	const { colors } = useAppearance();
	const surface = isSelected
		? { backgroundColor: colors.tones.accent.fill, borderColor: colors.accent }
		: { backgroundColor: colors[fill], borderColor: hasError ? colors.error : colors.outline };
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={Boolean(isSelected)}
			style={[styles.card, surface, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	card: {
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
		padding: spacing.md,
		borderRadius: radii.input,
		borderWidth: 1.5,
	},
});
