import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { spacing } from "../../theme/metrics";
import { fonts } from "../../theme/typography";
import { AppText } from "../AppText";

export function PlateBadge({ plate, isLarge }) {
	const { colors } = useAppearance();
	const variant = isLarge ? "heading" : "secondaryStrong";

	if (!plate) {
		return (
			<View style={[styles.plate, styles.unknown, { borderColor: colors.inputOutline }]}>
				<AppText
					aria-label="Plate unknown"
					variant={variant}
					color="textSecondary"
					style={styles.text}
				>
					unknown
				</AppText>
			</View>
		);
	}
	return (
		<View style={[styles.plate, { backgroundColor: colors.paper, borderColor: colors.ink }]}>
			<View style={{ width: isLarge ? 10 : 7, backgroundColor: colors.primary }} />
			<AppText variant={variant} color="ink" style={[styles.text, styles.characters]}>
				{plate}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	plate: {
		flexDirection: "row",
		alignSelf: "flex-start",
		maxWidth: "100%",
		borderRadius: 6,
		borderWidth: 1.2,
		overflow: "hidden",
	},
	unknown: { borderStyle: "dashed" },
	text: { flexShrink: 1, paddingHorizontal: spacing.sm - 1, paddingVertical: 2 },
	characters: { fontFamily: fonts.extraBold, letterSpacing: 0.7 },
});
