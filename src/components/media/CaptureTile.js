import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

const SOURCES = {
	camera: { label: "Camera", icon: "camera-outline" },
	gallery: { label: "Gallery", icon: "images-outline" },
};

/** The dashed tile that adds media from `source`, "camera" or "gallery". */
export function CaptureTile({ source, isBusy, hasError, onPress }) {
	const tone = hasError ? "error" : "accent";
	const { fill, text } = useAppearance().colors.tones[tone];
	const { label, icon } = SOURCES[source];
	return (
		<Touchable
			aria-label={label}
			aria-busy={Boolean(isBusy)}
			onPress={onPress}
			style={[styles.tile, { backgroundColor: fill, borderColor: text }]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden size={22} color={text} />
			) : (
				<Icon name={icon} size={22} tone={tone} />
			)}
			<AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.2}>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tile: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xs / 2,
		borderRadius: radii.input,
		borderStyle: "dashed",
		borderWidth: 1,
	},
});
