import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { useAppearance } from "../../../context/AppearanceContext";
import { useAdapters } from "../../../context/ServicesContext";
import { useMediaUri } from "../../../hooks/media/useMediaUri";
import { getErrorMessage } from "../../../messages/errors";
import { spacing } from "../../../theme/metrics";
import { ZoomableImage } from "./ZoomableImage";

const ERROR_MESSAGES = { network_error: "This isn't on the phone yet. Connect to download it." };

function MediaContent({ media, size, onRetry, ...imageProps }) {
	const { colors } = useAppearance();
	const { VideoPlayer } = useAdapters();
	const { uri, error } = useMediaUri(media, "full");

	if (uri && media.kind === "video") return <VideoPlayer uri={uri} style={size} />;
	if (uri) return <ZoomableImage uri={uri} size={size} {...imageProps} />;
	if (!error) return <ActivityIndicator aria-label="Loading" size="large" color={colors.onMedia} />;
	return (
		<View style={styles.error}>
			<Icon name="cloud-offline-outline" size={40} color="onMedia" />
			<AppText role="alert" color="onMedia" isCentered>
				{getErrorMessage(error, ERROR_MESSAGES)}
			</AppText>
			<Button label="Retry" icon="refresh" isCompact onPress={onRetry} />
		</View>
	);
}

/** One page of the viewer. A video is downloaded and played only while it is the current page. */
export function MediaPage({ isCurrent, ...contentProps }) {
	const [attemptCount, setAttemptCount] = useState(1);
	const { media, size } = contentProps;
	return (
		<View aria-hidden={!isCurrent} style={[styles.page, size]}>
			{media.kind === "video" && !isCurrent ? (
				<Icon name="play-circle" size={64} color="onMedia" />
			) : (
				<MediaContent
					key={attemptCount}
					onRetry={() => setAttemptCount(attemptCount + 1)}
					{...contentProps}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	page: { alignItems: "center", justifyContent: "center" },
	error: { alignItems: "center", gap: spacing.md, padding: spacing.xl },
});
