import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii } from "../../theme/metrics";
import { Touchable } from "../Touchable";

const LABELS = { photo: "Take photo", video: "Start recording" };

export function ShutterButton({ mode, isRecording, isDisabled, onPress }) {
	const { colors } = useAppearance();
	const backgroundColor = mode === "video" ? colors.destructive : colors.onMedia;
	return (
		<Touchable
			aria-label={isRecording ? "Stop recording" : LABELS[mode]}
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.ring, { borderColor: colors.onMedia }, isDisabled && styles.disabled]}
		>
			<View style={[isRecording ? styles.square : styles.disc, { backgroundColor }]} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	ring: {
		width: 78,
		height: 78,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
		borderWidth: 4,
	},
	disc: { width: 62, height: 62, borderRadius: radii.pill },
	square: { width: 30, height: 30, borderRadius: 7 },
	disabled: { opacity: 0.5 },
});
