import { computeDistanceMetres } from "./geo";

// Ignores gains that are only rounding error, so that the search ends.
const MIN_GAIN_METRES = 0.001;

/** Returns the straight-line length of the route from `origin` through `stops`, with no return. */
export function computeRouteMetres(origin, stops) {
	return stops.reduce(
		(total, stop, index) => total + computeDistanceMetres(stops[index - 1] ?? origin, stop),
		0,
	);
}

/** A path is a list of indexes into `distances` that starts with 0, the origin. */
function buildNearestNeighbourPath(distances, firstIndex) {
	const path = [0, firstIndex];
	const unvisited = new Set([...distances.keys()].filter((index) => !path.includes(index)));
	while (unvisited.size > 0) {
		const row = distances[path.at(-1)];
		const nearest = [...unvisited].reduce((best, index) => (row[index] < row[best] ? index : best));
		unvisited.delete(nearest);
		path.push(nearest);
	}
	return path;
}

function computeReversalGain(distances, path, start, end) {
	const before = distances[path[start - 1]];
	const entryGain = before[path[start]] - before[path[end]];
	if (end === path.length - 1) return entryGain;
	const after = distances[path[end + 1]];
	return entryGain + after[path[end]] - after[path[start]];
}

/** 2-opt: reverses segments of the path until no reversal shortens it. */
function shortenPath(distances, initialPath) {
	const path = [...initialPath];
	let hasImproved = true;
	while (hasImproved) {
		hasImproved = false;
		for (let start = 1; start < path.length - 1; start += 1) {
			for (let end = start + 1; end < path.length; end += 1) {
				if (computeReversalGain(distances, path, start, end) > MIN_GAIN_METRES) {
					path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
					hasImproved = true;
				}
			}
		}
	}
	return path;
}

/**
 * Returns `{stops, savedMetres}`: `stops` in a short order from `origin`, never longer than the
 * given one. It improves the given order and one nearest-neighbour path per first stop.
 */
export function optimizeStopOrder(origin, stops) {
	const positions = [origin, ...stops];
	const distances = positions.map((from) => positions.map((to) => computeDistanceMetres(from, to)));
	const initialPaths = [
		[...positions.keys()],
		...stops.map((_, index) => buildNearestNeighbourPath(distances, index + 1)),
	];
	const givenMetres = computeRouteMetres(origin, stops);

	let best = { stops, savedMetres: 0 };
	for (const initialPath of initialPaths) {
		const orderedStops = shortenPath(distances, initialPath)
			.slice(1)
			.map((index) => positions[index]);
		const savedMetres = givenMetres - computeRouteMetres(origin, orderedStops);
		if (savedMetres > best.savedMetres + MIN_GAIN_METRES) {
			best = { stops: orderedStops, savedMetres };
		}
	}
	return best;
}
