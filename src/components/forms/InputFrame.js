import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { Icon } from "../Icon";

/** The outlined box around an input. */
export function InputFrame({ icon, isFocused, hasError, children }) {
	const { colors } = useAppearance();
	const restingOutline = isFocused ? colors.accent : colors.inputOutline;
	const surface = {
		backgroundColor: hasError ? colors.tones.error.fill : colors.input,
		borderColor: hasError ? colors.error : restingOutline,
	};
	return (
		<View style={[styles.frame, surface]}>
			{icon && (
				<Icon name={icon} color={isFocused ? "accent" : "textSecondary"} style={styles.icon} />
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 48,
		borderRadius: radii.input,
		borderWidth: 1,
		overflow: "hidden",
	},
	icon: { marginLeft: spacing.md },
});
