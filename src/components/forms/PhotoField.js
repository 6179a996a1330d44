import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaCapture } from "../../hooks/useMediaCapture";
import { radii, spacing } from "../../theme/metrics";
import { CameraModal } from "../camera/CameraModal";
import { IconButton } from "../IconButton";
import { CaptureTile } from "../media/CaptureTile";
import { Field } from "./Field";

/** One photo from the camera or the gallery. `value` is `{id, kind, uri, mimeType}` or null. */
export function PhotoField({ value, onChange, error, ...fieldProps }) {
	const capture = useMediaCapture({ isSinglePhoto: true, onFile: onChange });
	const [isCameraOpen, setIsCameraOpen] = useState(false);
	const hasError = Boolean(error);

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
				<View style={styles.sources}>
					<CaptureTile source="camera" hasError={hasError} onPress={() => setIsCameraOpen(true)} />
					<CaptureTile
						source="gallery"
						hasError={hasError}
						isBusy={capture.pendingCount > 0}
						onPress={capture.addFromGallery}
					/>
				</View>
			)}
			{isCameraOpen && <CameraModal capture={capture} onClose={() => setIsCameraOpen(false)} />}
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
	sources: { flexDirection: "row", gap: spacing.sm, height: 84 },
});
