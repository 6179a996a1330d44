import { fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressLabel } from "./renderApp";

/** Opens the drawing from Report detail, with a canvas of 300 × 400. */
export async function openDrawing() {
	await pressLabel(/^Damage drawing/);
	fireEvent(await screen.findByTestId("canvas-bounds"), "layout", {
		nativeEvent: { layout: { width: 300, height: 400 } },
	});
	await screen.findByLabelText(/ outline: /);
}

/** Draws a stroke from [0.1, 0.1] to [0.5, 0.5]. */
export async function drawStroke() {
	// The gesture's callbacks are replaced asynchronously after a render.
	await new Promise((resolve) => setImmediate(resolve));
	const [start, end] = [
		{ x: 30, y: 40 },
		{ x: 150, y: 200 },
	];
	fireGestureHandler(getByGestureTestId("stroke"), [start, start, end]);
}
