import { StyleSheet, View } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { radii, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, icon, tone = "neutral" }) {
	const { fill, outline } = useAppearance().colors.tones[tone];
	return (
		<View style={[styles.badge, { backgroundColor: fill, borderColor: outline }]}>
			{icon && <Icon name={icon} size={12} tone={tone} />}
			<AppText variant="badge" tone={tone} style={styles.label}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		maxWidth: "100%",
		paddingHorizontal: spacing.sm,
		paddingVertical: 3,
		borderRadius: radii.badge,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
});
