import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { isItemStopped } from "../../domain/unsentWork";
import { useReportOutboxItems, useSendProgress } from "../../hooks/sync/useOutbox";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";
import { MediaImage } from "../reports/MediaImage";
import { Touchable } from "../Touchable";

function describeUpload(item, progress) {
	if (isItemStopped(item)) {
		return { label: "not accepted", icon: "alert-circle", fill: "destructive" };
	}
	if (progress === undefined) {
		return { label: "waiting to upload", icon: "cloud-upload-outline", fill: "mediaScrim" };
	}
	const text = `${Math.round(progress * 100)}%`;
	return { label: "uploading", icon: "arrow-up", fill: "primary", text };
}

/** A thumbnail with its upload state, which opens the viewer. */
export function MediaTile({ media, label, variant }) {
	const navigation = useNavigation();
	const { colors } = useAppearance();
	const { id: mediaId, reportId } = media;
	const item = useReportOutboxItems(reportId).find(({ files }) =>
		files.some((file) => file.id === mediaId && !file.uploaded),
	);
	const progress = useSendProgress(item?.id);
	const upload = item && describeUpload(item, progress);

	return (
		<Touchable
			aria-label={upload ? `${label}, ${upload.label}` : label}
			onPress={() => navigation.navigate("MediaViewer", { reportId, mediaId })}
			style={styles.fill}
		>
			<MediaImage media={media} variant={variant} style={styles.fill} />
			{upload && (
				<Row gap="xs" style={[styles.upload, { backgroundColor: colors[upload.fill] }]}>
					<Icon name={upload.icon} size={14} color="onMedia" />
					{upload.text && (
						<AppText variant="badge" color="onMedia" maxFontSizeMultiplier={1}>
							{upload.text}
						</AppText>
					)}
				</Row>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	upload: {
		position: "absolute",
		right: spacing.xs,
		bottom: spacing.xs,
		padding: spacing.xs,
		borderRadius: radii.pill,
	},
});
