import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";

/** The icon, heading and sentence that open an account screen. */
export function Intro({ icon, tone, title, message }) {
	return (
		<View style={styles.intro}>
			<IconTile icon={icon} tone={tone} size={64} isRound />
			<AppText role="heading" variant="heading" isCentered style={styles.title}>
				{title}
			</AppText>
			<AppText color="textSecondary" isCentered style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	intro: { alignItems: "center", gap: spacing.xs, padding: spacing.sm },
	title: { marginTop: spacing.sm },
	message: { maxWidth: "100%" },
});
