import { memo } from "react";
import { Path } from "react-native-svg";

import { buildPathData, CANVAS_WIDTH } from "../../domain/drawing";

/** Returns the SVG presentation attributes of a stroke. */
export function getStrokeProps({ color, width }) {
	return {
		fill: "none",
		stroke: color,
		strokeWidth: (width * CANVAS_WIDTH) / 1000,
		strokeLinecap: "round",
		strokeLinejoin: "round",
	};
}

export const StrokePath = memo(function StrokePath({ stroke }) {
	return <Path d={buildPathData(stroke.points)} {...getStrokeProps(stroke)} />;
});
