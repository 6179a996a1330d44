import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { AppMap } from "../../../components/maps/AppMap";
import { LocateButton } from "../../../components/maps/LocateButton";
import { MapPin } from "../../../components/maps/MapPin";
import { useAppearance } from "../../../context/AppearanceContext";
import { listEditableVertices } from "../../../domain/boundary";
import { computeAreaRegion, computeRegion, convertRingToPositions } from "../../../domain/geo";
import { useLocation } from "../../../hooks/location/useLocation";
import { spacing } from "../../../theme/metrics";
import { BoundaryHint } from "./BoundaryHint";
import { BoundaryShape } from "./BoundaryShape";

const TOWN_SPAN = { latDelta: 0.06, lngDelta: 0.06 };

const computeRingsRegion = (rings) => computeRegion(rings.flatMap(convertRingToPositions));
const computeTownRegion = ({ lat, lng }) => ({ lat, lng, ...TOWN_SPAN });

function computeInitialRegion(rings, position) {
	if (rings[0].length > 0) return computeRingsRegion(rings);
	return position ? computeTownRegion(position) : computeAreaRegion(null);
}

/** The map on which `editor`'s boundary is edited. The ref has `showRings(rings)`. */
export function BoundaryMap({ ref, editor }) {
	const { colors } = useAppearance();
	const { position } = useLocation();
	const { rings, crossingEdges, selectedVertex } = editor;
	const mapRef = useRef(null);
	const [initialRegion] = useState(() => computeInitialRegion(rings, position));
	const [region, setRegion] = useState(initialRegion);
	const vertices = useMemo(() => listEditableVertices(rings, region), [rings, region]);

	const showRings = (shownRings) => mapRef.current?.animateToRegion(computeRingsRegion(shownRings));
	useImperativeHandle(ref, () => ({ showRings }));

	function handleMapPress(pressedPosition) {
		if (selectedVertex) editor.moveVertex(selectedVertex, pressedPosition);
		else if (vertices) editor.addVertex(pressedPosition);
	}

	function renderVertex(vertex) {
		const isSelected = vertex.number === selectedVertex?.number;
		return (
			<MapPin
				key={vertex.number}
				position={vertex.position}
				label={`Point ${vertex.number}`}
				fill={isSelected ? colors.ink : colors.primary}
				icon={isSelected ? "move" : "ellipse"}
				size={isSelected ? 34 : 20}
				isDraggable
				onPress={() => editor.selectVertex(isSelected ? null : vertex)}
				onDragEnd={(droppedPosition) => editor.moveVertex(vertex, droppedPosition)}
			/>
		);
	}

	return (
		<View style={styles.frame}>
			<AppMap
				ref={mapRef}
				testID="boundary-map"
				accessibilityLabel="Boundary map. Tap to add a point."
				initialRegion={initialRegion}
				onPress={handleMapPress}
				onRegionChange={setRegion}
			>
				<BoundaryShape rings={rings} crossingEdges={crossingEdges} region={region} />
				{vertices?.map(renderVertex)}
			</AppMap>
			<View style={styles.hint}>
				<BoundaryHint
					editor={editor}
					isTooDetailed={!vertices}
					onShowCrossing={() => showRings(crossingEdges)}
				/>
			</View>
			<View style={styles.controls}>
				{editor.hasArea && (
					<IconButton
						icon="scan-outline"
						label="Show the whole boundary"
						isFloating
						onPress={() => showRings(rings)}
					/>
				)}
				<LocateButton onLocate={(fix) => mapRef.current?.animateToRegion(computeTownRegion(fix))} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	hint: { position: "absolute", top: spacing.md, left: spacing.md, right: spacing.md },
	controls: { position: "absolute", right: spacing.md, bottom: spacing.md, gap: spacing.sm },
});
