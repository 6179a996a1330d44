import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { spacing } from "../../../theme/metrics";

const STATE_MESSAGES = {
	offline: "Cases that ended over 30 days ago can be searched when you're online.",
	searching: "Searching the archive…",
	failed: "Couldn't search the archive.",
};

/** The end of a search's results: what the archive search is doing, and how to continue it. */
export function ArchiveFooter({ archive: { state, loadMore, retry } }) {
	useAnnouncement(state === "failed" && STATE_MESSAGES.failed);
	return (
		<View style={styles.footer}>
			{state in STATE_MESSAGES && (
				<AppText variant="secondary" color="textSecondary" isCentered>
					{STATE_MESSAGES[state]}
				</AppText>
			)}
			{state === "failed" && <Button label="Retry" variant="text" isCompact onPress={retry} />}
			{state === "hasMore" && <Button label="Show more" variant="secondary" onPress={loadMore} />}
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { gap: spacing.xs, paddingTop: spacing.xs },
});
