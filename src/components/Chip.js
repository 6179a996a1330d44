import { StyleSheet, View } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `role` is "radio" or "checkbox" for a choice, and "button" for a suggestion. */
export function Chip({ label, icon, isSelected = false, role = "radio", onPress }) {
	const { colors } = useAppearance();
	const color = isSelected ? "onPrimary" : "textSecondary";
	const surface = isSelected
		? { backgroundColor: colors.primary, borderColor: colors.primary }
		: { backgroundColor: colors.secondaryButton, borderColor: colors.outline };
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={role === "button" ? undefined : isSelected}
			onPress={onPress}
			style={styles.target}
		>
			<View style={[styles.chip, surface]}>
				{icon && <Icon name={icon} size={15} color={color} />}
				<AppText variant="secondaryStrong" color={color} style={styles.label}>
					{label}
				</AppText>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: {
		minWidth: MIN_TOUCH_SIZE,
		maxWidth: "100%",
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
	},
	label: { flexShrink: 1 },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: 36,
		paddingHorizontal: spacing.md + 2,
		borderRadius: radii.pill,
		borderWidth: 1,
	},
});
