import { StyleSheet } from "react-native";

import { Row } from "../../components/layout/Row";
import { MediaImage } from "../../components/reports/MediaImage";
import { useAppearance } from "../../context/AppearanceContext";
import { findMedia, listPhotos } from "../../domain/media";

const MAX_TILE_COUNT = 3;

/** The first photos of an inspection, and its damage drawing. */
export function EvidenceStrip({ report }) {
	const { colors } = useAppearance();
	const drawing = report.drawing && findMedia(report, report.drawing.imageId);
	const photos = listPhotos(report, "inspection").slice(0, MAX_TILE_COUNT - (drawing ? 1 : 0));
	const tiles = drawing ? [...photos, drawing] : photos;
	const isSingle = tiles.length === 1;
	return (
		<Row style={[styles.strip, isSingle && styles.singleTileStrip]}>
			{tiles.map((media, index) => (
				<MediaImage
					key={media.id}
					media={media}
					variant={isSingle ? "full" : "thumbnail"}
					style={[styles.tile, index === 0 && styles.firstTile, { borderColor: colors.outline }]}
				/>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	strip: { width: "100%", aspectRatio: 2.9, alignItems: "stretch", gap: 6 },
	singleTileStrip: { aspectRatio: 2.1 },
	tile: { flex: 1, borderWidth: 1 },
	firstTile: { flex: 2 },
});
