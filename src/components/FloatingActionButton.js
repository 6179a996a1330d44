import { StyleSheet } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { radii, spacing } from "../theme/metrics";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SIZE = 58;

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

export function FloatingActionButton({ label, icon = "add", onPress }) {
	const { colors } = useAppearance();
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			style={[styles.button, { backgroundColor: colors.primary, boxShadow: colors.raisedShadow }]}
		>
			<Icon name={icon} size={30} color="onPrimary" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		position: "absolute",
		right: spacing.lg,
		bottom: spacing.lg,
		width: SIZE,
		height: SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.card,
	},
});
