import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";

/** `children` are the next actions. */
export function EmptyState({ icon, tone, title, message, children }) {
	return (
		<View style={styles.container}>
			<IconTile icon={icon} tone={tone} size={76} isRound />
			<AppText role="heading" variant="heading" isCentered style={styles.title}>
				{title}
			</AppText>
			{message ? (
				<AppText color="textSecondary" isCentered>
					{message}
				</AppText>
			) : null}
			{children ? <View style={styles.actions}>{children}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		padding: spacing.xl,
	},
	title: { marginTop: spacing.sm },
	actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.lg },
});
