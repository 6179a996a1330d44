import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconTile } from "../IconTile";
import { Touchable } from "../Touchable";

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
	text: { flex: 1, gap: 1 },
	value: { maxWidth: "45%", textAlign: "right" },
	disabled: { opacity: 0.55 },
});
