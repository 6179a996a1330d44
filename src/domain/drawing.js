export const MAX_POINT_COUNT = 20000;

/** In thousandths of the canvas width. */
export const STROKE_WIDTHS = { thin: 8, thick: 20 };

/** The coordinate system of outlines and paths. Stored points are fractions of it. */
export const CANVAS_WIDTH = 600;
export const CANVAS_HEIGHT = 800;
export const CANVAS_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;

const MIN_POINT_DISTANCE = 0.004;

function computeFraction(offset, length) {
	"worklet";
	return Math.round(Math.min(Math.max(offset / length, 0), 1) * 1000) / 1000;
}

/** Converts a touch on a canvas of `size` to a stored point. A touch outside stays on the edge. */
export function normalizePoint(touch, size) {
	"worklet";
	return [computeFraction(touch.x, size.width), computeFraction(touch.y, size.height)];
}

/** Returns `points` itself when it has `maxCount` items or `point` is too close to the last one. */
export function appendPoint(points, point, maxCount) {
	"worklet";
	if (points.length >= maxCount) return points;
	const last = points[points.length - 1];
	const isTooClose =
		last && Math.hypot(point[0] - last[0], point[1] - last[1]) < MIN_POINT_DISTANCE;
	return isTooClose ? points : [...points, point];
}

/** Returns SVG path data. A single point becomes a short segment, whose round caps form a dot. */
export function buildPathData(points) {
	"worklet";
	if (points.length === 0) return "M0 0";
	const coordinates = points.map(
		(point) => `${(point[0] * CANVAS_WIDTH).toFixed(1)} ${(point[1] * CANVAS_HEIGHT).toFixed(1)}`,
	);
	return `M${coordinates.join("L")}${points.length === 1 ? "h0.1" : ""}`;
}

export function countRemainingPoints(strokes) {
	return MAX_POINT_COUNT - strokes.reduce((total, { points }) => total + points.length, 0);
}

/** Returns the largest canvas that fits in `bounds`. */
export function fitCanvas(bounds) {
	const width = Math.floor(Math.min(bounds.width, bounds.height * CANVAS_ASPECT_RATIO));
	return { width, height: width / CANVAS_ASPECT_RATIO };
}

/**
 * The editor's state is `{vehicleType, strokes, clearedStrokes}`. `clearedStrokes` is a stack with
 * the strokes that each Clear removed.
 */
export function createEditorState({ vehicleType, strokes }) {
	return { vehicleType, strokes, clearedStrokes: [] };
}

/** Truncates `stroke` at the drawing's point limit. */
export function addStroke(state, stroke) {
	const points = stroke.points.slice(0, countRemainingPoints(state.strokes));
	if (points.length === 0) return state;
	return { ...state, strokes: [...state.strokes, { ...stroke, points }] };
}

export function clearStrokes(state) {
	return { ...state, strokes: [], clearedStrokes: [...state.clearedStrokes, state.strokes] };
}

export function canUndo({ strokes, clearedStrokes }) {
	return strokes.length > 0 || clearedStrokes.length > 0;
}

/** Removes the last stroke or, on an empty canvas, restores what the last Clear removed. */
export function undoChange(state) {
	const { strokes, clearedStrokes } = state;
	if (strokes.length > 0) return { ...state, strokes: strokes.slice(0, -1) };
	return {
		...state,
		strokes: clearedStrokes.at(-1) ?? [],
		clearedStrokes: clearedStrokes.slice(0, -1),
	};
}
