import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { findMedia } from "../../domain/media";
import { getNoticeState } from "../../domain/notice";
import { formatDate, formatDateTime, joinParts } from "../../messages/format";
import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";
import { Section } from "../layout/Section";
import { MediaImage } from "./MediaImage";

function listVisits(report) {
	const { notice, reinspection, collection } = report;
	return [
		notice && {
			title: getNoticeState(report) === "running" ? "Notice running" : "Notice expired",
			subtitle: `${formatDate(notice.placedAt)} to ${formatDate(notice.expiresAt)}`,
			icon: "newspaper-outline",
			photoId: notice.photoId,
		},
		reinspection && {
			title: "Still there at the recheck",
			subtitle: formatDateTime(reinspection.observedAt),
			icon: "eye-outline",
			photoId: reinspection.photoId,
		},
		collection && {
			title: "Collection",
			subtitle: joinParts(formatDateTime(collection.occurredAt), collection.destination),
			icon: "checkmark-done",
			photoId: collection.photoId,
		},
	].filter(Boolean);
}

/** The notice, recheck and collection, read-only, each with its photo. */
export function SiteVisits({ report }) {
	const navigation = useNavigation();
	const visits = listVisits(report);
	if (visits.length === 0) return null;

	function renderVisit({ photoId, ...rowProps }) {
		const photo = findMedia(report, photoId);
		const photoProps = photo && {
			leading: <MediaImage media={photo} style={styles.photo} />,
			onPress: () => navigation.navigate("MediaViewer", { reportId: report.id, mediaId: photoId }),
		};
		return <ListRow key={rowProps.title} {...rowProps} {...photoProps} />;
	}

	return (
		<Section title="On site">
			<ListCard>{visits.map(renderVisit)}</ListCard>
		</Section>
	);
}

const styles = StyleSheet.create({
	photo: { width: 40, height: 40 },
});
