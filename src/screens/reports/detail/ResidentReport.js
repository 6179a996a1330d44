import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { MediaImage } from "../../../components/reports/MediaImage";
import { Touchable } from "../../../components/Touchable";
import { listPhotos } from "../../../domain/media";

export function ResidentReport({ report }) {
	const navigation = useNavigation();
	const photos = listPhotos(report, "citizen");
	if (!report.citizenDescription && photos.length === 0) return null;

	return (
		<Section title="From the resident">
			<Card>
				<Row gap="md" wraps>
					{photos.map((photo, index) => (
						<Touchable
							key={photo.id}
							aria-label={`Resident's photo ${index + 1}`}
							onPress={() =>
								navigation.navigate("MediaViewer", { reportId: report.id, mediaId: photo.id })
							}
						>
							<MediaImage media={photo} style={styles.photo} />
						</Touchable>
					))}
					{report.citizenDescription ? (
						<AppText selectable style={styles.description}>
							{report.citizenDescription}
						</AppText>
					) : null}
				</Row>
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	photo: { width: 76, height: 76 },
	// Beside one photo, and below several.
	description: { flexGrow: 1, flexShrink: 1, flexBasis: "60%" },
});
