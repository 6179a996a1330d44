import Supercluster from "supercluster";

export const MAX_MARKER_COUNT = 200;

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;
// Zoom levels assume a map this wide, so the marker count does not depend on the screen.
const MAP_WIDTH = 384;
// About a car's length apart. Closer vehicles stay one marker at any zoom, which lists them.
const MAX_ZOOM = 19;

function computeZoom({ lngDelta }) {
	const zoom = Math.round(Math.log2((360 * MAP_WIDTH) / (TILE_SIZE * lngDelta)));
	return Math.min(Math.max(zoom, 0), MAX_ZOOM);
}

function convertFeature({ geometry, properties }) {
	const [lng, lat] = geometry.coordinates;
	const position = { lat, lng };
	if (!properties.cluster) return { key: properties.id, position, report: properties };
	return {
		key: `${lat},${lng}`,
		position,
		clusterId: properties.cluster_id,
		count: properties.point_count,
	};
}

export function createClusterIndex(reports) {
	return new Supercluster({ extent: TILE_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
		reports.map((report) => ({
			type: "Feature",
			geometry: { type: "Point", coordinates: [report.lng, report.lat] },
			properties: report,
		})),
	);
}

/**
 * Returns at most MAX_MARKER_COUNT markers in and around `region`. Each is `{key, position}` with
 * `report`, or with `clusterId` and `count`.
 */
export function listMarkers(index, region) {
	const [latMargin, lngMargin] = [region.latDelta * 0.6, region.lngDelta * 0.6];
	const { lat, lng } = region;
	const box = [lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin];
	let zoom = computeZoom(region);
	let features = index.getClusters(box, zoom);
	while (features.length > MAX_MARKER_COUNT && zoom > 0) {
		zoom -= 1;
		features = index.getClusters(box, zoom);
	}
	return features.map(convertFeature);
}

/** Returns `{region}`, in which the cluster splits, or `{reports}` if zooming cannot split it. */
export function expandCluster(index, { clusterId, position }, currentRegion) {
	const zoom = Math.max(index.getClusterExpansionZoom(clusterId), computeZoom(currentRegion) + 1);
	if (zoom > MAX_ZOOM) {
		return { reports: index.getLeaves(clusterId, Infinity).map(({ properties }) => properties) };
	}
	const lngDelta = (360 * MAP_WIDTH) / (TILE_SIZE * 2 ** zoom);
	const latDelta = (currentRegion.latDelta * lngDelta) / currentRegion.lngDelta;
	return { region: { ...position, latDelta, lngDelta } };
}
