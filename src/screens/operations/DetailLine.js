import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";

/** A labelled value. It shows nothing when `value` is empty. */
export function DetailLine({ label, value }) {
	if (!value) return null;
	return (
		<AppText selectable variant="secondary" color="textSecondary">
			{label}
			{"  "}
			<AppText variant="secondaryStrong" style={styles.value}>
				{value}
			</AppText>
		</AppText>
	);
}

const styles = StyleSheet.create({
	value: { fontSize: 14 },
});
