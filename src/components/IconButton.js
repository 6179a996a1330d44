import { StyleSheet } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii } from "../theme/metrics";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `isFloating` gives it a round, raised background, for use on a map. */
export function IconButton({ icon, label, color, isFloating, isDisabled, style, ...props }) {
	const { colors } = useAppearance();
	return (
		<Touchable
			aria-label={label}
			disabled={Boolean(isDisabled)}
			style={[
				styles.button,
				isFloating && { backgroundColor: colors.floatingButton, boxShadow: colors.raisedShadow },
				isDisabled && styles.disabled,
				style,
			]}
			{...props}
		>
			<Icon name={icon} size={22} color={color ?? (isFloating ? "accent" : "text")} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
	},
	disabled: { opacity: 0.35 },
});
