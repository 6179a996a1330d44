import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { BarRow } from "./BarRow";

/** Each bar is `{label, icon?, tone, count, filter, title}`; `title` names its list. */
export function BarChart({ bars, onOpen }) {
	const maxCount = Math.max(...bars.map(({ count }) => count));
	return (
		<View style={styles.chart}>
			{bars.map((bar) => (
				<BarRow key={bar.label} {...bar} maxCount={maxCount} onPress={() => onOpen(bar)} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	chart: { gap: spacing.xs },
});
