import { createContext, use, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useDragResponder } from "./useDragResponder";

export const ProjectionContext = createContext(null);

export function SvgLayer({ children }) {
	const { size } = use(ProjectionContext);
	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
			<Svg width={size.width} height={size.height}>
				{children}
			</Svg>
		</View>
	);
}

export function FakePolygon({ ring, holes = [], strokeColor, fillColor = "none", isDashed }) {
	const { toPath } = use(ProjectionContext);
	return (
		<SvgLayer>
			<Path
				d={[ring, ...holes].map((positions) => `${toPath(positions)}Z`).join("")}
				fill={fillColor}
				fillRule="evenodd"
				stroke={strokeColor}
				strokeWidth={2}
				strokeDasharray={isDashed ? [8, 6] : undefined}
			/>
		</SvgLayer>
	);
}

export function FakePolyline({ positions, color, isDashed }) {
	const { toPath } = use(ProjectionContext);
	return (
		<SvgLayer>
			<Path
				d={toPath(positions)}
				fill="none"
				stroke={color}
				strokeWidth={3}
				strokeLinecap="round"
				strokeDasharray={isDashed ? [3, 7] : undefined}
			/>
		</SvgLayer>
	);
}

export function FakeMarker({
	position,
	onPress,
	isDraggable,
	onDragEnd,
	zIndex,
	accessibilityLabel,
	children,
}) {
	const projection = use(ProjectionContext);
	const [draggedPoint, setDraggedPoint] = useState(null);
	const point = draggedPoint ?? projection.toPoint(position);
	const dragResponder = useDragResponder({
		onMove: ({ dx, dy }) =>
			setDraggedPoint((current) => ({
				x: (current ?? point).x + dx,
				y: (current ?? point).y + dy,
			})),
		onEnd() {
			setDraggedPoint(null);
			onDragEnd?.(projection.toPosition(point));
		},
		onTap: () => onPress?.(),
	});
	const role = onPress ? "button" : "img";
	const labelProps = accessibilityLabel && { accessible: true, accessibilityLabel, role };

	return (
		<View style={[styles.anchor, { left: point.x, top: point.y, zIndex }]}>
			{onPress && !isDraggable ? (
				<Pressable {...labelProps} onPress={() => onPress()} style={styles.marker}>
					{children}
				</Pressable>
			) : (
				<View
					{...labelProps}
					{...(isDraggable && dragResponder)}
					style={[styles.marker, !isDraggable && styles.inert]}
				>
					{children}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	inert: { pointerEvents: "none" },
	anchor: {
		position: "absolute",
		flexDirection: "row",
		width: 0,
		height: 0,
		alignItems: "center",
		justifyContent: "center",
	},
	marker: { flexShrink: 0 },
});
