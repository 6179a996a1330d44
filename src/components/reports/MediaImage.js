import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useMediaUri } from "../../hooks/media/useMediaUri";
import { radii } from "../../theme/metrics";
import { Icon } from "../Icon";

/** A photo or a drawing. It shows an icon for a video, for no `media`, and until the file arrives. */
export function MediaImage({
	media,
	variant = "thumbnail",
	label = "",
	placeholderIcon = "image-outline",
	style,
}) {
	const { colors } = useAppearance();
	const isVideo = media?.kind === "video";
	const isDrawing = media?.kind === "drawing";
	const { uri } = useMediaUri(isVideo ? null : media, variant);
	const backgroundColor = isDrawing && uri ? colors.paper : colors.secondaryButton;

	return (
		<View style={[styles.frame, { backgroundColor }, style]}>
			{uri ? (
				<Image
					source={{ uri }}
					recyclingKey={media.id}
					accessibilityLabel={label}
					contentFit={isDrawing ? "contain" : "cover"}
					// A disk cache would keep copies that signing out does not erase.
					cachePolicy="memory"
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Icon name={isVideo ? "play-circle" : placeholderIcon} size={28} color="textSecondary" />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.input,
		overflow: "hidden",
	},
});
