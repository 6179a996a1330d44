import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useMediaCapture } from "../../hooks/media/useMediaCapture";
import { radii, spacing } from "../../theme/metrics";
import { IconButton } from "../IconButton";
import { CaptureButtons } from "../media/CaptureButtons";
import { Field } from "./Field";

/** One photo from the camera or the gallery. `value` is `{id, kind, uri, mimeType}` or null. */
export function PhotoField({ value, onChange, error, ...fieldProps }) {
	const capture = useMediaCapture({ isSinglePhoto: true, onFile: onChange });

	return (
		<Field error={capture.errorMessage ?? error} {...fieldProps}>
			{value ? (
				<View style={styles.preview}>
					<Image
						source={{ uri: value.uri }}
						accessible
						accessibilityLabel="Your photo"
						cachePolicy="memory"
						style={StyleSheet.absoluteFill}
					/>
					<IconButton
						icon="trash-outline"
						label="Remove photo"
						color="error"
						isFloating
						onPress={() => onChange(null)}
					/>
				</View>
			) : (
				<CaptureButtons capture={capture} hasError={Boolean(error)} />
			)}
		</Field>
	);
}

const styles = StyleSheet.create({
	preview: {
		aspectRatio: 16 / 10,
		alignItems: "flex-end",
		padding: spacing.sm,
		borderRadius: radii.input,
		overflow: "hidden",
	},
});
