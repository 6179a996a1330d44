import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Card } from "./layout/Card";
import { Row } from "./layout/Row";

/** A headline figure. Put two side by side in a StatGrid. */
export function StatTile({ icon, tone, value, unit, label, onPress }) {
	const accessibleName = [String(value), unit, label].filter(Boolean).join(" ");
	return (
		<Card
			accessible
			role={onPress ? "button" : "group"}
			aria-label={accessibleName}
			onPress={onPress}
			style={styles.tile}
		>
			<Row isSpread>
				<IconTile icon={icon} tone={tone} size={34} />
				{onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
			</Row>
			<View>
				<AppText variant="title">
					{value}
					{unit && (
						<AppText variant="rowTitle" color="textSecondary" style={styles.unit}>
							{` ${unit}`}
						</AppText>
					)}
				</AppText>
				<AppText variant="secondary" color="textSecondary">
					{label}
				</AppText>
			</View>
		</Card>
	);
}

export function StatGrid({ children }) {
	return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
	tile: { flexGrow: 1, flexBasis: "40%", gap: spacing.sm, padding: spacing.lg - 2 },
	unit: { letterSpacing: 0 },
});
