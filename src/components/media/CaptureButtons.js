import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAppearance } from "../../context/AppearanceContext";
import { useCameraLauncher } from "../../hooks/media/useCameraLauncher";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { CameraDeniedCallout } from "../camera/CameraDeniedCallout";
import { CameraModal } from "../camera/CameraModal";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";
import { Touchable } from "../Touchable";

function SourceButton({ label, icon, tone, isBusy, onPress }) {
	const { fill, text } = useAppearance().colors.tones[tone];
	return (
		<Touchable
			aria-label={label}
			aria-busy={Boolean(isBusy)}
			onPress={onPress}
			style={[styles.button, { backgroundColor: fill, borderColor: text }]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden size={22} color={text} />
			) : (
				<Icon name={icon} size={22} tone={tone} />
			)}
			<AppText variant="rowTitle" tone={tone}>
				{label}
			</AppText>
		</Touchable>
	);
}

/** The Camera and Gallery buttons of a media field. `capture` comes from `useMediaCapture`. */
export function CaptureButtons({ capture, hasError }) {
	const { status, openCamera, closeCamera } = useCameraLauncher();
	const tone = hasError ? "error" : "accent";
	return (
		<>
			<Row wraps style={styles.row}>
				<SourceButton label="Camera" icon="camera-outline" tone={tone} onPress={openCamera} />
				<SourceButton
					label="Gallery"
					icon="images-outline"
					tone={tone}
					isBusy={capture.pendingCount > 0}
					onPress={capture.addFromGallery}
				/>
			</Row>
			{status === "denied" && <CameraDeniedCallout />}
			{status === "open" && <CameraModal capture={capture} onClose={closeCamera} />}
		</>
	);
}

const styles = StyleSheet.create({
	row: { marginTop: 2 },
	button: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		minWidth: "45%",
		minHeight: 54,
		padding: spacing.sm,
		borderRadius: radii.input,
		borderStyle: "dashed",
		borderWidth: 1,
	},
});
