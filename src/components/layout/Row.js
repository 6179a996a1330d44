import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";

/** `isSpread` pushes the children to both ends, and `wraps` lets them take several lines. */
export function Row({ gap = "sm", isSpread, wraps, style, ...props }) {
	return (
		<View
			style={[
				styles.row,
				{ gap: spacing[gap] },
				isSpread && styles.spread,
				wraps && styles.wrapping,
				style,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	spread: { justifyContent: "space-between" },
	wrapping: { flexWrap: "wrap" },
});
