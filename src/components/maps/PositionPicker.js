import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { computeAreaRegion, computeRegion, isInRegion } from "../../domain/geo";
import { useArea } from "../../hooks/useArea";
import { radii, spacing } from "../../theme/metrics";
import { AppMap } from "./AppMap";
import { AreaOutline } from "./AreaOutline";
import { LocateButton } from "./LocateButton";
import { MapPin } from "./MapPin";

// A wider view than this is too coarse to put a pin on one vehicle.
const MAX_PRECISE_LAT_DELTA = 0.008;

/** A map on which a tap or a drag sets `position`, which is null until there is one. */
export function PositionPicker({ position, onChange, style }) {
	const { colors } = useAppearance();
	const area = useArea();
	const mapRef = useRef(null);
	const [initialRegion] = useState(() =>
		position ? computeRegion([position]) : computeAreaRegion(area),
	);
	const regionRef = useRef(initialRegion);
	const { lat, lng } = position ?? {};

	useEffect(() => {
		if (lat === undefined) return;
		const region = regionRef.current;
		if (region.latDelta <= MAX_PRECISE_LAT_DELTA && isInRegion({ lat, lng }, region)) return;
		mapRef.current.animateToRegion(computeRegion([{ lat, lng }]));
	}, [lat, lng]);

	// Until the first sync brings the area, the map shows the whole world.
	const [hadAreaOnOpen] = useState(area !== null);
	const hasAreaArrived = area !== null && !hadAreaOnOpen;
	const showArea = useEffectEvent(() => {
		if (!position) mapRef.current.animateToRegion(computeAreaRegion(area));
	});
	useEffect(() => {
		if (hasAreaArrived) showArea();
	}, [hasAreaArrived]);

	return (
		<View style={[styles.frame, { borderColor: colors.outline }, style]}>
			<AppMap
				ref={mapRef}
				testID="position-picker"
				accessibilityLabel="Map. Tap to set the position."
				initialRegion={initialRegion}
				onPress={onChange}
				onRegionChange={(region) => {
					regionRef.current = region;
				}}
			>
				<AreaOutline />
				{position && (
					<MapPin
						position={position}
						label="Vehicle position"
						fill={colors.primary}
						icon="car"
						size={40}
						isDraggable
						onDragEnd={onChange}
					/>
				)}
			</AppMap>
			<LocateButton label="Use my location" onLocate={onChange} style={styles.locateButton} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { height: 240, borderRadius: radii.input, borderWidth: 1, overflow: "hidden" },
	locateButton: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
