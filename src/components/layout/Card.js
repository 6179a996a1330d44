import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { Touchable } from "../Touchable";

/** `isFlush` removes the padding and the gap, for content that reaches the edges. */
export function Card({ isFlush, style, onPress, ...props }) {
	const { colors } = useAppearance();
	const Container = onPress ? Touchable : View;
	const surface = {
		backgroundColor: colors.card,
		borderColor: colors.outline,
		boxShadow: colors.shadow,
	};
	return (
		<Container
			{...(onPress && { onPress })}
			style={[styles.card, isFlush ? styles.flush : styles.padded, surface, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: radii.card, borderWidth: 1 },
	padded: { padding: spacing.lg, gap: spacing.md },
	flush: { overflow: "hidden" },
});
