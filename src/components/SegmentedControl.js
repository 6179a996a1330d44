import { StyleSheet, View } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `options` maps each value to `{label, icon?}`. */
export function SegmentedControl({ label, options, value, onChange, isIconOnly }) {
	const { colors, isDark } = useAppearance();
	const selectedSurface = {
		backgroundColor: isDark ? colors.secondaryButton : colors.card,
		boxShadow: colors.shadow,
	};
	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.track, { backgroundColor: colors.background }]}
		>
			{Object.entries(options).map(([optionValue, option]) => {
				const isSelected = optionValue === value;
				const color = isSelected ? "accent" : "textSecondary";
				return (
					<Touchable
						key={optionValue}
						role="radio"
						aria-label={option.label}
						aria-checked={isSelected}
						onPress={() => onChange(optionValue)}
						style={[styles.segment, !isIconOnly && styles.wide, isSelected && selectedSurface]}
					>
						{option.icon && <Icon name={option.icon} size={isIconOnly ? 20 : 16} color={color} />}
						{!isIconOnly && (
							<AppText variant="secondaryStrong" color={color}>
								{option.label}
							</AppText>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	track: { flexDirection: "row", padding: 2, borderRadius: radii.input },
	segment: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "center",
		justifyContent: "center",
		columnGap: 6,
		minWidth: MIN_TOUCH_SIZE,
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: spacing.sm,
		borderRadius: radii.input - 2,
	},
	wide: { flex: 1 },
});
