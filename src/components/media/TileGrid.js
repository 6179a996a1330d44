import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";

/** Square cells in equal columns. Each child fills its cell with `flex: 1`. */
export function TileGrid({ columnCount = 4, children }) {
	const width = `${Math.floor(10000 / columnCount) / 100}%`;
	return (
		<View style={styles.grid}>
			{Children.toArray(children).map((tile) => (
				<View key={tile.key} style={[styles.cell, { width }]}>
					{tile}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
	cell: { aspectRatio: 1, padding: spacing.xs },
});
