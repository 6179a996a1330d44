import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { MediaTile } from "./MediaTile";

/** Square thumbnails in equal columns, named "Photo 1", "Video 2" and so on. */
export function MediaGrid({ mediaList, columnCount }) {
	// Rounded down, so that the last column never wraps.
	const width = `${Math.floor(10000 / columnCount) / 100}%`;
	return (
		<View style={styles.grid}>
			{mediaList.map((media, index) => (
				<View key={media.id} style={[styles.cell, { width }]}>
					<MediaTile
						media={media}
						label={`${media.kind === "video" ? "Video" : "Photo"} ${index + 1}`}
					/>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
	cell: { aspectRatio: 1, padding: spacing.xs },
});
