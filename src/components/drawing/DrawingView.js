import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { CANVAS_ASPECT_RATIO } from "../../domain/drawing";
import { describeStrokes } from "../../messages/drawing";
import { VEHICLE_TYPE_OPTIONS } from "../../messages/options";
import { radii } from "../../theme/metrics";
import { CanvasSvg } from "./CanvasSvg";
import { StrokePath } from "./StrokePath";
import { VehicleOutline } from "./VehicleOutline";

/** A damage drawing with its legend, at 3:4 and on white in both themes. */
export function DrawingView({ ref, vehicleType, strokes, style }) {
	const { colors } = useAppearance();
	return (
		<View
			ref={ref}
			// Android can capture only a view that layout has not flattened into its parent.
			collapsable={false}
			accessible
			role="img"
			aria-label={`${VEHICLE_TYPE_OPTIONS[vehicleType].label} outline: ${describeStrokes(strokes)}`}
			style={[styles.paper, { backgroundColor: colors.paper }, style]}
		>
			<CanvasSvg>
				<VehicleOutline vehicleType={vehicleType} />
				{strokes.map((stroke, index) => (
					<StrokePath key={index} stroke={stroke} />
				))}
			</CanvasSvg>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: { aspectRatio: CANVAS_ASPECT_RATIO, borderRadius: radii.input, overflow: "hidden" },
});
