import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconTile } from "../IconTile";
import { Touchable } from "../Touchable";
import { Row } from "./Row";

/** `leading` replaces the icon tile. `value` is text at the end, and `trailing` any element. */
export function ListRow({
	icon,
	tone,
	leading,
	title,
	subtitle,
	value,
	trailing,
	onPress,
	hasChevron = Boolean(onPress),
	isDisabled,
	...props
}) {
	const Container = onPress ? Touchable : View;
	return (
		<Container
			{...(onPress && { onPress, disabled: Boolean(isDisabled) })}
			style={[styles.row, isDisabled && styles.disabled]}
			{...props}
		>
			{leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
			<Row isSpread wraps style={styles.content}>
				<View style={styles.text}>
					<AppText variant="rowTitle">{title}</AppText>
					{subtitle ? (
						<AppText variant="secondary" color="textSecondary">
							{subtitle}
						</AppText>
					) : null}
				</View>
				{value ? (
					<AppText variant="secondary" color="textSecondary" style={styles.value}>
						{value}
					</AppText>
				) : null}
				{trailing}
			</Row>
			{hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		minHeight: 56,
		paddingHorizontal: spacing.lg - 2,
		paddingVertical: spacing.md,
	},
	content: { flex: 1 },
	// With large text, the value and the trailing element move below the title.
	text: { flexGrow: 1, flexShrink: 1, flexBasis: "55%", gap: 1 },
	value: { maxWidth: "100%", textAlign: "right" },
	disabled: { opacity: 0.55 },
});
