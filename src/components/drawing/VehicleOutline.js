import { memo } from "react";
import { Circle, G, Path, Text } from "react-native-svg";

import { CANVAS_WIDTH } from "../../domain/drawing";
import { DAMAGE_OPTIONS } from "../../messages/drawing";
import { drawingLabelColor, outlinePartStyles } from "../../theme/drawing";
import { fonts } from "../../theme/typography";
import { VEHICLE_SHAPES } from "./vehicleShapes";

const MIRROR_TRANSFORM = `translate(${CANVAS_WIDTH} 0) scale(-1 1)`;
const FONT_FAMILY = `${fonts.bold}, sans-serif`;
const SIDE_LABELS = [
	{ label: "FRONT", x: 300, y: 44 },
	{ label: "REAR", x: 300, y: 772 },
	{ label: "LEFT", x: 68, y: 406 },
	{ label: "RIGHT", x: 532, y: 406 },
];
const LEGEND = { x: 34, y: 710, rowHeight: 28 };

/** Everything beneath the strokes: the vehicle, the names of its sides and the colour legend. */
export const VehicleOutline = memo(function VehicleOutline({ vehicleType }) {
	return (
		<>
			{VEHICLE_SHAPES[vehicleType].map(({ part, pathData, isMirrored }) => (
				<G key={pathData} strokeLinecap="round" strokeLinejoin="round" {...outlinePartStyles[part]}>
					<Path d={pathData} />
					{isMirrored && <Path d={pathData} transform={MIRROR_TRANSFORM} />}
				</G>
			))}
			<G fill={drawingLabelColor} fontFamily={FONT_FAMILY} fontSize={19}>
				{SIDE_LABELS.map(({ label, x, y }) => (
					<Text key={label} x={x} y={y} textAnchor="middle" letterSpacing={1.5}>
						{label}
					</Text>
				))}
				{Object.values(DAMAGE_OPTIONS).map(({ label, color }, index) => (
					<G
						key={label}
						transform={`translate(${LEGEND.x} ${LEGEND.y + index * LEGEND.rowHeight})`}
					>
						<Circle r={8} fill={color} />
						<Text x={16} y={6} fontSize={18}>
							{label}
						</Text>
					</G>
				))}
			</G>
		</>
	);
});
