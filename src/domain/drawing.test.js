import {
	addStroke,
	appendPoint,
	buildPathData,
	clearStrokes,
	countRemainingPoints,
	createEditorState,
	fitCanvas,
	MAX_POINT_COUNT,
	normalizePoint,
	undoChange,
} from "./drawing";

const SIZE = { width: 300, height: 400 };

function createStroke(pointCount) {
	return { color: "#C72C22", width: 8, points: Array(pointCount).fill([0.5, 0.5]) };
}

function createState(strokes) {
	return createEditorState({ vehicleType: "car", strokes });
}

test("normalizePoint rounds fractions to 3 decimals", () => {
	expect(normalizePoint({ x: 100, y: 50 }, SIZE)).toEqual([0.333, 0.125]);
});

test("normalizePoint clamps a touch outside the canvas", () => {
	expect(normalizePoint({ x: -20, y: 900 }, SIZE)).toEqual([0, 1]);
});

test("appendPoint skips a point next to the last one", () => {
	expect(appendPoint([[0.5, 0.5]], [0.501, 0.5], 10)).toHaveLength(1);
});

test("appendPoint stops at maxCount", () => {
	expect(appendPoint([[0.5, 0.5]], [0.9, 0.9], 1)).toHaveLength(1);
});

test("buildPathData gives a single point a length", () => {
	expect(buildPathData([[0.5, 0.25]])).toBe("M300.0 200.0h0.1");
});

test.each([
	["width", { width: 300, height: 900 }],
	["height", { width: 900, height: 400 }],
])("fitCanvas keeps 3:4 when the %s is the limit", (_, bounds) => {
	expect(fitCanvas(bounds)).toEqual(SIZE);
});

test("addStroke truncates a stroke at the point limit", () => {
	const state = addStroke(createState([createStroke(MAX_POINT_COUNT - 2)]), createStroke(5));
	expect(countRemainingPoints(state.strokes)).toBe(0);
});

test("addStroke adds no empty stroke to a full drawing", () => {
	const state = createState([createStroke(MAX_POINT_COUNT)]);
	expect(addStroke(state, createStroke(1))).toBe(state);
});

test("undoChange removes a stroke drawn after a clear before it restores the cleared ones", () => {
	const strokes = [createStroke(1), createStroke(2)];
	const state = addStroke(clearStrokes(createState(strokes)), createStroke(3));

	expect(undoChange(state).strokes).toEqual([]);
	expect(undoChange(undoChange(state)).strokes).toEqual(strokes);
});
