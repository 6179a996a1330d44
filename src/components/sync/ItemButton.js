import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { Button } from "../Button";

/** One of a row of actions. `subject` tells a screen reader which item the action is for. */
export function ItemButton({ label, subject, variant = "secondary", ...props }) {
	return (
		<Button
			label={label}
			aria-label={`${label}: ${subject}`}
			variant={variant}
			isCompact
			style={styles.button}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
