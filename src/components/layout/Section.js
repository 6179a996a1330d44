import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";

export function Section({ title, footnote, children }) {
	return (
		<View style={styles.section}>
			<AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
				{title}
			</AppText>
			{children}
			{footnote ? (
				<AppText variant="secondary" color="textSecondary" style={styles.footnote}>
					{footnote}
				</AppText>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: spacing.sm },
	title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
	footnote: { marginHorizontal: spacing.xs },
});
