import {
	deleteVertex,
	findCrossingEdges,
	insertVertex,
	listEditableVertices,
	simplifyForDisplay,
} from "./boundary";

const parseRing = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));

const SQUARE = parseRing("0,0 4,0 4,4 0,4");
const ISLAND = parseRing("10,10 11,10 11,11");
const CIRCLE = Array.from({ length: 5000 }, (_, index) => {
	const angle = (2 * Math.PI * index) / 5000;
	return [Math.cos(angle), Math.sin(angle)];
});
const WHOLE_CIRCLE_REGION = { lat: 0, lng: 0, latDelta: 3, lngDelta: 3 };

describe("insertVertex", () => {
	test("splits the closing edge when it is the nearest", () => {
		expect(insertVertex([SQUARE], { lat: -1, lng: 2 })).toEqual([[...SQUARE, [-1, 2]]]);
	});

	test("chooses the nearest ring", () => {
		const rings = insertVertex([SQUARE, ISLAND], { lat: 10.5, lng: 9.9 });
		expect(rings).toEqual([SQUARE, parseRing("10,10 10.5,9.9 11,10 11,11")]);
	});
});

test("deleteVertex removes an island that would have two vertices", () => {
	expect(deleteVertex([SQUARE, ISLAND], { ringIndex: 1, vertexIndex: 0 })).toEqual([SQUARE]);
});

describe("findCrossingEdges", () => {
	test("returns the two diagonals of a bow tie", () => {
		const edges = findCrossingEdges([parseRing("0,0 4,4 4,0 0,4")]);
		expect(edges).toEqual([parseRing("0,0 4,4"), parseRing("0,4 4,0")]);
	});

	test.each([
		["a concave ring", [parseRing("0,0 4,0 1,1 0,4")]],
		["a ring of 5,000 vertices", [CIRCLE]],
		["two rings that overlap", [SQUARE, parseRing("2,2 6,2 6,6")]],
		["an empty ring", [[]]],
	])("returns null for %s", (_, rings) => {
		expect(findCrossingEdges(rings)).toBeNull();
	});
});

describe("listEditableVertices", () => {
	test("numbers the vertices in the region across rings", () => {
		const region = { lat: 10, lng: 10, latDelta: 1, lngDelta: 1 };
		expect(listEditableVertices([SQUARE, ISLAND], region)).toEqual([
			{ ringIndex: 1, vertexIndex: 0, number: 5, position: { lat: 10, lng: 10 } },
		]);
	});

	test("returns null when the region holds too many", () => {
		expect(listEditableVertices([CIRCLE], WHOLE_CIRCLE_REGION)).toBeNull();
	});
});

describe("simplifyForDisplay", () => {
	test("drops the detail that a wide region cannot show", () => {
		expect(simplifyForDisplay([CIRCLE], WHOLE_CIRCLE_REGION)[0].length).toBeLessThan(500);
	});

	test("keeps every vertex in a close region", () => {
		const [ring] = simplifyForDisplay([CIRCLE], { lat: 1, lng: 0, latDelta: 0.05, lngDelta: 0.05 });
		expect(ring.slice(0, 20)).toEqual(CIRCLE.slice(0, 20));
	});
});
