import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DrawingView } from "../../components/drawing/DrawingView";
import { Card } from "../../components/layout/Card";
import { useAppearance } from "../../context/AppearanceContext";
import { fitCanvas } from "../../domain/drawing";
import { StrokeInput } from "./StrokeInput";

/** The largest 3:4 canvas that fits the space that is left. `viewRef` is the view to capture. */
export function DrawingCanvas({ viewRef, vehicleType, strokes, ...inputProps }) {
	const { colors } = useAppearance();
	const [size, setSize] = useState(null);

	return (
		<Card isFlush style={[styles.card, { backgroundColor: colors.paper }]}>
			<View
				testID="canvas-bounds"
				onLayout={({ nativeEvent }) => setSize(fitCanvas(nativeEvent.layout))}
				style={styles.bounds}
			>
				{size && (
					<View style={size}>
						<DrawingView
							ref={viewRef}
							vehicleType={vehicleType}
							strokes={strokes}
							style={styles.drawing}
						/>
						<StrokeInput size={size} strokes={strokes} {...inputProps} />
					</View>
				)}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flex: 1 },
	bounds: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
	// Rounded corners would be transparent in the PNG.
	drawing: { borderRadius: 0 },
});
