import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/Badge";
import { AppMap } from "../../../components/maps/AppMap";
import { AreaOutline } from "../../../components/maps/AreaOutline";
import { LocateButton } from "../../../components/maps/LocateButton";
import { MapPin } from "../../../components/maps/MapPin";
import { useAppearance } from "../../../context/AppearanceContext";
import { createClusterIndex, expandCluster, listMarkers } from "../../../domain/clusters";
import { computeAreaRegion, computeRegion } from "../../../domain/geo";
import { STATUS_OPTIONS } from "../../../messages/options";
import { radii, spacing } from "../../../theme/metrics";
import { SelectionSheet } from "./SelectionSheet";

const NO_SELECTION = [];
// The sheet covers the lower part of the map. This is how far above the centre its pin stays.
const SELECTED_PIN_OFFSET = 0.25;

const ReportPin = memo(function ReportPin({ report, isSelected, onSelect }) {
	return (
		<MapPin
			position={report}
			status={report.status}
			label={`${report.address}, ${STATUS_OPTIONS[report.status].label}`}
			size={isSelected ? 44 : 32}
			zIndex={isSelected ? 1 : 0}
			onPress={() => onSelect([report])}
		/>
	);
});

/** `children` float over the map while no report is selected. */
export function ReportMapView({ area, matches, onOpen, children }) {
	const { colors } = useAppearance();
	const mapRef = useRef(null);
	const [initialRegion] = useState(() => computeAreaRegion(area));
	const [region, setRegion] = useState(initialRegion);
	const [selectedIds, setSelectedIds] = useState(NO_SELECTION);
	const index = useMemo(() => createClusterIndex(matches), [matches]);
	const markers = useMemo(() => listMarkers(index, region), [index, region]);
	const selectedReports = useMemo(() => {
		const ids = new Set(selectedIds);
		return matches.filter(({ id }) => ids.has(id));
	}, [matches, selectedIds]);

	const selectReports = useCallback((reports) => setSelectedIds(reports.map(({ id }) => id)), []);
	const clearSelection = useCallback(() => setSelectedIds(NO_SELECTION), []);

	const panToSelectedPin = useEffectEvent(() => {
		if (selectedReports.length === 0) return;
		const lat = selectedReports[0].lat - SELECTED_PIN_OFFSET * region.latDelta;
		if (lat < region.lat) mapRef.current.animateToRegion({ ...region, lat });
	});
	useEffect(() => panToSelectedPin(), [selectedIds]);

	function openCluster(cluster) {
		const expansion = expandCluster(index, cluster, region);
		if (expansion.region) mapRef.current.animateToRegion(expansion.region);
		selectReports(expansion.reports ?? NO_SELECTION);
	}

	const renderMarker = (marker) =>
		marker.report ? (
			<ReportPin
				key={marker.key}
				report={marker.report}
				isSelected={selectedIds.includes(marker.report.id)}
				onSelect={selectReports}
			/>
		) : (
			<MapPin
				key={marker.key}
				position={marker.position}
				fill={colors.ink}
				text={String(marker.count)}
				label={`${marker.count} reports`}
				size={36}
				onPress={() => openCluster(marker)}
			/>
		);

	return (
		<View style={styles.container}>
			<AppMap
				ref={mapRef}
				testID="report-map"
				accessibilityLabel="Map of reports"
				initialRegion={initialRegion}
				onRegionChange={setRegion}
				onPress={clearSelection}
			>
				<AreaOutline />
				{markers.map(renderMarker)}
			</AppMap>
			{matches.length === 0 && (
				<View style={[styles.emptyNotice, { backgroundColor: colors.card }]}>
					<Badge label="No reports to show" icon="search" />
				</View>
			)}
			<LocateButton
				onLocate={(position) => mapRef.current?.animateToRegion(computeRegion([position]))}
				style={styles.locateButton}
			/>
			{selectedReports.length === 0 ? (
				children
			) : (
				<SelectionSheet reports={selectedReports} onOpen={onOpen} onClose={clearSelection} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, overflow: "hidden" },
	emptyNotice: {
		position: "absolute",
		top: spacing.xl,
		left: spacing.lg,
		borderRadius: radii.badge,
	},
	locateButton: { position: "absolute", top: spacing.lg, right: spacing.lg },
});
