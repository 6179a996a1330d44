import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { Card } from "../layout/Card";
import { Row } from "../layout/Row";

const LINE_WIDTHS = ["40%", "80%", "60%"];

export function SkeletonList({ rowCount = 4 }) {
	const { colors } = useAppearance();
	const fill = { backgroundColor: colors.tones.neutral.fill };
	return (
		<View role="progressbar" aria-label="Loading" accessible style={styles.list}>
			{Array.from({ length: rowCount }, (_, index) => (
				<Card key={index}>
					<Row gap="md">
						<View style={[styles.tile, fill]} />
						<View style={styles.lines}>
							{LINE_WIDTHS.map((width) => (
								<View key={width} style={[styles.line, fill, { width }]} />
							))}
						</View>
					</Row>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: spacing.md },
	tile: { width: 64, height: 64, borderRadius: radii.input },
	lines: { flex: 1, gap: spacing.sm },
	line: { height: 13, borderRadius: radii.pill },
});
