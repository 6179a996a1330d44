import { computeDistanceMetres } from "./geo";
import { computeRouteMetres, optimizeStopOrder } from "./stopOrder";

const ORIGIN = { lat: 52.48, lng: -1.9 };

/** The Park-Miller generator. */
function createRandom(seed) {
	let state = seed;
	return () => {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	};
}

function createStops(stopCount, random) {
	return Array.from({ length: stopCount }, (_, id) => ({
		id,
		lat: ORIGIN.lat + (random() - 0.5) * 0.05,
		lng: ORIGIN.lng + (random() - 0.5) * 0.08,
	}));
}

/** Tries every order, abandoning those that are already longer than the best one. */
function computeOptimalMetres(stops) {
	const positions = [...stops, ORIGIN];
	const distances = positions.map((from) => positions.map((to) => computeDistanceMetres(from, to)));
	let optimalMetres = Infinity;
	function extendRoute(lastId, remainingIds, metres) {
		if (metres >= optimalMetres) return;
		if (remainingIds.length === 0) optimalMetres = metres;
		for (const id of remainingIds) {
			const otherIds = remainingIds.filter((otherId) => otherId !== id);
			extendRoute(id, otherIds, metres + distances[lastId][id]);
		}
	}
	extendRoute(stops.length, [...stops.keys()], 0);
	return optimalMetres;
}

test("the order is within 5% of the optimum on average for random sets of 9", () => {
	const random = createRandom(2027);
	const ratios = Array.from({ length: 40 }, () => {
		const stops = createStops(9, random);
		const metres = computeRouteMetres(ORIGIN, optimizeStopOrder(ORIGIN, stops).stops);
		return metres / computeOptimalMetres(stops);
	});

	expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.05);
});

test("each of 30 stops appears exactly once", () => {
	const stops = createStops(30, createRandom(1));

	const result = optimizeStopOrder(ORIGIN, stops);

	expect([...result.stops].sort((a, b) => a.id - b.id)).toEqual(stops);
});

test("savedMetres is the difference between the two routes", () => {
	const nearStop = { ...ORIGIN, lat: ORIGIN.lat + 0.01 };
	const farStop = { ...ORIGIN, lat: ORIGIN.lat + 0.02 };

	const result = optimizeStopOrder(ORIGIN, [farStop, nearStop]);

	expect(result).toEqual({ stops: [nearStop, farStop], savedMetres: expect.closeTo(1112, 0) });
});

test("stops at one position keep their order", () => {
	const stops = [1, 2, 3].map((id) => ({ id, lat: 52.49, lng: -1.9 }));

	expect(optimizeStopOrder(ORIGIN, stops)).toEqual({ stops, savedMetres: 0 });
});
