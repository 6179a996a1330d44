import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { Touchable } from "../../components/Touchable";
import { useAppearance } from "../../context/AppearanceContext";
import { formatCount } from "../../messages/format";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../theme/metrics";

const BAR_HEIGHT = 8;

/** One bar of a horizontal chart, full at `maxCount`. An empty bar opens nothing. */
export function BarRow({ label, icon, tone, count, maxCount, onPress }) {
	const { colors } = useAppearance();
	const { fill, text } = colors.tones[tone];
	const isEmpty = count === 0;
	return (
		<Touchable
			aria-label={`${label}: ${formatCount(count, "report")}`}
			disabled={isEmpty}
			onPress={onPress}
			style={styles.row}
		>
			<Row>
				{icon && <Icon name={icon} size={15} tone={tone} />}
				<AppText style={styles.label}>{label}</AppText>
				<AppText variant="rowTitle" color={isEmpty ? "textSecondary" : "text"}>
					{count}
				</AppText>
				<Icon
					name="chevron-forward"
					size={14}
					color="textSecondary"
					style={isEmpty && styles.hidden}
				/>
			</Row>
			<View style={[styles.track, { backgroundColor: fill }]}>
				{!isEmpty && (
					<View
						style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor: text }]}
					/>
				)}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", gap: 6, paddingVertical: spacing.xs },
	label: { flex: 1 },
	hidden: { opacity: 0 },
	track: { height: BAR_HEIGHT, borderRadius: radii.pill },
	bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
