/**
 * A boundary is an array of rings, the main outline first; a ring is an array of `[lat, lng]`.
 * A vertex is identified by `{ringIndex, vertexIndex}`. No function changes its arguments.
 */
import { isInRegion } from "./geo";

export const MIN_VERTEX_COUNT = 3;
const MAX_EDITABLE_VERTEX_COUNT = 60;
const MAX_DISPLAY_VERTEX_COUNT = 2000;
// The number of steps across the map that a simplified outline can still tell apart.
const DISPLAY_RESOLUTION = 200;

export function serializeRings([polygon, ...additionalRings]) {
	return { polygon, additionalRings };
}

export function countVertices(rings) {
	return rings.reduce((count, ring) => count + ring.length, 0);
}

function updateRing(rings, ringIndex, getRing) {
	return rings.map((ring, index) => (index === ringIndex ? getRing(ring) : ring));
}

export function appendVertex(rings, { lat, lng }) {
	return updateRing(rings, 0, (ring) => [...ring, [lat, lng]]);
}

export function moveVertex(rings, { ringIndex, vertexIndex }, { lat, lng }) {
	return updateRing(rings, ringIndex, (ring) =>
		ring.map((vertex, index) => (index === vertexIndex ? [lat, lng] : vertex)),
	);
}

/** An island or a hole is removed whole when too few vertices would remain. */
export function deleteVertex(rings, { ringIndex, vertexIndex }) {
	return updateRing(rings, ringIndex, (ring) =>
		ring.filter((vertex, index) => index !== vertexIndex),
	).filter((ring, index) => index === 0 || ring.length >= MIN_VERTEX_COUNT);
}

/** Returns the distance in degrees of latitude, on a plane centred on `position`. */
function computeDistanceToEdge(position, start, end) {
	const lngScale = Math.cos((position.lat * Math.PI) / 180);
	const x = (start[1] - position.lng) * lngScale;
	const y = start[0] - position.lat;
	const dx = (end[1] - start[1]) * lngScale;
	const dy = end[0] - start[0];
	const fraction = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
	return Math.hypot(x + fraction * dx, y + fraction * dy);
}

/** Adds `position` to the nearest edge of any ring. */
export function insertVertex(rings, position) {
	let nearest = { distance: Infinity };
	rings.forEach((ring, ringIndex) =>
		ring.forEach((vertex, index) => {
			const distance = computeDistanceToEdge(position, vertex, ring[(index + 1) % ring.length]);
			if (distance < nearest.distance) nearest = { distance, ringIndex, endIndex: index + 1 };
		}),
	);
	return updateRing(rings, nearest.ringIndex, (ring) => [
		...ring.slice(0, nearest.endIndex),
		[position.lat, position.lng],
		...ring.slice(nearest.endIndex),
	]);
}

/** Returns the vertices in `region`, or null when there are too many to give each a marker. */
export function listEditableVertices(rings, region) {
	const vertices = [];
	let number = 0;
	for (const [ringIndex, ring] of rings.entries()) {
		for (const [vertexIndex, [lat, lng]] of ring.entries()) {
			number += 1;
			if (!isInRegion({ lat, lng }, region)) continue;
			if (vertices.length === MAX_EDITABLE_VERTEX_COUNT) return null;
			vertices.push({ ringIndex, vertexIndex, number, position: { lat, lng } });
		}
	}
	return vertices;
}

function simplifyRing(ring, region) {
	const keptVertices = ring.slice(0, 1);
	for (const [lat, lng] of ring) {
		const [keptLat, keptLng] = keptVertices.at(-1);
		const distanceFromCenter = Math.hypot(lat - region.lat, lng - region.lng);
		const tolerance = Math.max(region.latDelta, distanceFromCenter) / DISPLAY_RESOLUTION;
		if (Math.hypot(lat - keptLat, lng - keptLng) > tolerance) keptVertices.push([lat, lng]);
	}
	return keptVertices;
}

/** Omits the detail of a large boundary that `region` cannot show. For display, never for saving. */
export function simplifyForDisplay(rings, region) {
	if (countVertices(rings) <= MAX_DISPLAY_VERTEX_COUNT) return rings;
	return rings
		.map((ring) => simplifyRing(ring, region))
		.filter((ring) => ring.length >= MIN_VERTEX_COUNT);
}

function computeOrientation(a, b, c) {
	return Math.sign((b[1] - a[1]) * (c[0] - a[0]) - (b[0] - a[0]) * (c[1] - a[1]));
}

function doEdgesCross([a, b], [c, d]) {
	return (
		computeOrientation(a, b, c) * computeOrientation(a, b, d) < 0 &&
		computeOrientation(c, d, a) * computeOrientation(c, d, b) < 0
	);
}

/** Sweeps from south to north, and compares only edges whose latitudes overlap. */
function findCrossingInRing(ring) {
	const edges = ring
		.map((start, index) => {
			const end = ring[(index + 1) % ring.length];
			return start[0] <= end[0] ? [start, end] : [end, start];
		})
		.sort(([a], [b]) => a[0] - b[0]);
	for (const [index, edge] of edges.entries()) {
		const northLat = edge[1][0];
		for (let next = index + 1; next < edges.length && edges[next][0][0] <= northLat; next += 1) {
			if (doEdgesCross(edge, edges[next])) return [edge, edges[next]];
		}
	}
	return null;
}

/** Returns two edges of one ring that cross, each as two vertices, or null. */
export function findCrossingEdges(rings) {
	return rings.map(findCrossingInRing).find(Boolean) ?? null;
}
