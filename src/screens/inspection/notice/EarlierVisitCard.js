import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { MediaTile } from "../../../components/media/MediaTile";
import { NoticeBadge } from "../../../components/reports/NoticeBadge";
import { findCoverPhoto, findMedia } from "../../../domain/media";
import { formatDate } from "../../../messages/format";

/** The photo from when the notice was placed, to compare with the street today. */
export function EarlierVisitCard({ report }) {
	const { notice } = report;
	const photo = findMedia(report, notice?.photoId) ?? findCoverPhoto(report);
	if (!photo) return null;
	return (
		<Card>
			<Row isSpread wraps>
				<AppText variant="label" color="textSecondary">
					{notice ? `On ${formatDate(notice.placedAt)}` : "Earlier"}
				</AppText>
				<NoticeBadge report={report} />
			</Row>
			<View style={styles.photo}>
				<MediaTile media={photo} label="Earlier photo" variant="full" />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	photo: { aspectRatio: 16 / 10 },
});
