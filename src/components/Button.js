import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAppearance } from "../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export const BUTTON_HEIGHT = 54;

const VARIANTS = {
	primary: { fill: "primary", outline: "primary", text: "onPrimary" },
	secondary: { fill: "secondaryButton", outline: "outline", text: "text" },
	destructive: { fill: "destructive", outline: "destructive", text: "onPrimary" },
	floating: { fill: "floatingButton", outline: "outline", text: "accent", isRaised: true },
	text: { text: "accent" },
	destructiveText: { text: "error" },
};

export function Button({
	label,
	icon,
	variant = "primary",
	isCompact,
	isLoading,
	isDisabled,
	style,
	...props
}) {
	const { colors } = useAppearance();
	const { fill, outline, text, isRaised } = VARIANTS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={Boolean(isLoading)}
			disabled={Boolean(isDisabled || isLoading)}
			pressedStyle={styles.pressed}
			style={[
				styles.button,
				isCompact && styles.compact,
				fill && { backgroundColor: colors[fill], borderColor: colors[outline] },
				isRaised && { boxShadow: colors.raisedShadow, borderRadius: radii.pill },
				isDisabled && styles.disabled,
				style,
			]}
			{...props}
		>
			{isLoading && <ActivityIndicator aria-hidden size={18} color={colors[text]} />}
			{icon && !isLoading && <Icon name={icon} size={18} color={text} />}
			<AppText
				variant={isCompact ? "rowTitle" : "button"}
				color={text}
				isCentered
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		minHeight: BUTTON_HEIGHT,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.sm,
		borderRadius: radii.button,
		borderWidth: 1,
		borderColor: "transparent",
	},
	compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.input },
	label: { flexShrink: 1 },
	pressed: { transform: [{ scale: 0.96 }], opacity: 0.9 },
	disabled: { opacity: 0.45 },
});
