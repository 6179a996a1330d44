const EARTH_RADIUS_METRES = 6371000;
const MIN_REGION_DELTA = 0.003;

function toRadians(degrees) {
	return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two `{lat, lng}` positions. */
export function computeDistanceMetres(from, to) {
	const haversine =
		Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
		Math.cos(toRadians(from.lat)) *
			Math.cos(toRadians(to.lat)) *
			Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
	return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

export function sortByDistance(positions, origin) {
	return positions
		.map((position) => ({ position, distance: computeDistanceMetres(origin, position) }))
		.sort((a, b) => a.distance - b.distance)
		.map(({ position }) => position);
}

/** Returns the map region that shows every position, enlarged by `scale`. */
export function computeRegion(positions, scale = 1.3) {
	const computeSpan = (axis) => {
		const min = positions.reduce((value, position) => Math.min(value, position[axis]), Infinity);
		const max = positions.reduce((value, position) => Math.max(value, position[axis]), -Infinity);
		return [(min + max) / 2, Math.max((max - min) * scale, MIN_REGION_DELTA)];
	};
	const [lat, latDelta] = computeSpan("lat");
	const [lng, lngDelta] = computeSpan("lng");
	return { lat, lng, latDelta, lngDelta };
}

export function listRings({ polygon, additionalRings }) {
	return [polygon, ...additionalRings];
}

/** Converts one of the API's rings of `[lat, lng]` pairs to positions. */
export function convertRingToPositions(ring) {
	return ring.map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the map region that shows all of `area`, or the world while `area` is null. */
export function computeAreaRegion(area) {
	if (!area) return { lat: 0, lng: 0, latDelta: 120, lngDelta: 120 };
	return computeRegion(listRings(area).flatMap(convertRingToPositions), 1.1);
}

export function isInRegion({ lat, lng }, region) {
	return (
		Math.abs(lat - region.lat) <= region.latDelta / 2 &&
		Math.abs(lng - region.lng) <= region.lngDelta / 2
	);
}
