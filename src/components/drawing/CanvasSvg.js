import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { CANVAS_HEIGHT, CANVAS_WIDTH } from "../../domain/drawing";

/** Fills its parent with an SVG layer in the canvas's coordinate system. */
export function CanvasSvg({ children }) {
	return (
		<View aria-hidden style={styles.layer}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
				{children}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
