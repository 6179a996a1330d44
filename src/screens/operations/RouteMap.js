import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppMap } from "../../components/maps/AppMap";
import { MapPin } from "../../components/maps/MapPin";
import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { computeRegion } from "../../domain/geo";
import { STOP_STATE_OPTIONS } from "../../messages/operations";
import { spacing } from "../../theme/metrics";

// Leaves room for the pins at the edges.
const REGION_SCALE = 1.7;
const WINDOW_HEIGHT_SHARE = 0.2;

function getPinProps({ state, number }, isNext, colors) {
	if (state === "pending") {
		const fill = isNext ? colors.primary : colors.pins.scheduled;
		return { fill, text: String(number), size: isNext ? 36 : 28, zIndex: isNext ? 2 : 1 };
	}
	const fill = colors.pins[state] ?? colors.pins.closed_invalid;
	return { fill, icon: STOP_STATE_OPTIONS[state].icon, size: 28 };
}

/** The stops as numbered pins, edge to edge at the top of a scrolling screen. */
export function RouteMap({ stops, nextStop }) {
	const { Polyline } = useAdapters().maps;
	const { colors } = useAppearance();
	const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
	const locatedStops = stops.filter(({ report }) => report);
	const positions = locatedStops.map(({ report: { lat, lng } }) => ({ lat, lng }));
	if (positions.length === 0) return null;

	const region = computeRegion(positions, REGION_SCALE);
	return (
		<View style={[styles.frame, { height }]}>
			<AppMap
				key={Object.values(region).join()}
				accessibilityLabel="Route map"
				initialRegion={region}
				isInteractive={false}
			>
				{positions.length > 1 && <Polyline positions={positions} color={colors.accent} isDashed />}
				{locatedStops.map((stop, index) => (
					<MapPin
						key={stop.reportId}
						position={positions[index]}
						label={`Pin ${stop.number}`}
						{...getPinProps(stop, stop === nextStop, colors)}
					/>
				))}
			</AppMap>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
});
