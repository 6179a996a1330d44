import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { DrawingView } from "../../components/drawing/DrawingView";
import { Row } from "../../components/layout/Row";
import { MediaImage } from "../../components/reports/MediaImage";
import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { useMediaUri } from "../../hooks/media/useMediaUri";
import { listEnteredDetails } from "../../messages/outboxDetails";
import { radii, spacing } from "../../theme/metrics";

function UnsentVideo({ media }) {
	const { VideoPlayer } = useAdapters();
	const { uri } = useMediaUri(media, "full");
	return <VideoPlayer uri={uri} style={styles.media} />;
}

function UnsentFile({ file }) {
	const media = { ...file, localPath: file.path };
	if (file.kind === "video") return <UnsentVideo media={media} />;
	return <MediaImage media={media} variant="full" label="Your photo" style={styles.media} />;
}

/** What the user entered in an outbox item or a draft, read from this phone alone. */
export function EnteredValues({ entry }) {
	const { colors } = useAppearance();
	const { type, payload, files } = entry;
	const details = listEnteredDetails(entry);

	return (
		<>
			{details.length > 0 && (
				<View style={[styles.details, { backgroundColor: colors.secondaryButton }]}>
					{details.map(({ label, text }) => (
						<Row key={label} style={styles.detail}>
							<AppText variant="secondary" color="textSecondary" style={styles.label}>
								{label}
							</AppText>
							<AppText selectable variant="secondaryStrong" style={styles.text}>
								{text}
							</AppText>
						</Row>
					))}
				</View>
			)}
			{type === "drawing" ? (
				<DrawingView
					vehicleType={payload.vehicleType}
					strokes={payload.strokes}
					style={styles.drawing}
				/>
			) : (
				files.map((file) => <UnsentFile key={file.id} file={file} />)
			)}
		</>
	);
}

const styles = StyleSheet.create({
	details: { gap: spacing.xs + 2, padding: spacing.md, borderRadius: radii.input },
	detail: { alignItems: "flex-start" },
	label: { flex: 2 },
	text: { flex: 3 },
	drawing: { width: 210, alignSelf: "center" },
	media: { width: "100%", aspectRatio: 4 / 3, borderRadius: radii.input, overflow: "hidden" },
});
