import { useImperativeHandle, useMemo, useRef } from "react";
import NativeMapView, {
	Marker as NativeMarker,
	Polygon as NativePolygon,
	Polyline as NativePolyline,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { createMapStyle } from "../theme/mapStyle";

const ANIMATION_DURATION_MS = 350;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [8, 6];

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function toNativeRegion(region) {
	return {
		...toCoordinate(region),
		latitudeDelta: region.latDelta,
		longitudeDelta: region.lngDelta,
	};
}

function toRegion(region) {
	return { ...toPosition(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

function MapView({
	ref,
	initialRegion,
	isInteractive = true,
	isDark,
	onPress,
	onRegionChange,
	...viewProps
}) {
	const nativeMap = useRef(null);
	const isReady = useRef(false);
	const requestedRegion = useRef(null);
	const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
	const mapStyle = useMemo(() => createMapStyle(isDark), [isDark]);

	// Android ignores a camera command that arrives before the map is ready.
	function moveToRequestedRegion() {
		if (isReady.current && requestedRegion.current) {
			const region = toNativeRegion(requestedRegion.current);
			requestedRegion.current = null;
			nativeMap.current?.animateToRegion(region, durationMs);
		}
	}

	useImperativeHandle(ref, () => ({
		animateToRegion(region) {
			requestedRegion.current = region;
			moveToRequestedRegion();
		},
	}));

	function handleMapReady() {
		isReady.current = true;
		moveToRequestedRegion();
	}

	function handlePress({ nativeEvent }) {
		if (nativeEvent.action !== "marker-press") onPress?.(toPosition(nativeEvent.coordinate));
	}

	return (
		<NativeMapView
			{...viewProps}
			ref={nativeMap}
			initialRegion={toNativeRegion(initialRegion)}
			customMapStyle={mapStyle}
			userInterfaceStyle={isDark ? "dark" : "light"}
			scrollEnabled={isInteractive}
			zoomEnabled={isInteractive}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			showsMyLocationButton={false}
			showsPointsOfInterests={false}
			onMapReady={handleMapReady}
			onPress={handlePress}
			onRegionChangeComplete={(region) => onRegionChange?.(toRegion(region))}
		/>
	);
}

/** On both platforms a drag starts with a long press. */
function Marker({ position, onPress, isDraggable, onDragEnd, children, ...markerProps }) {
	return (
		<NativeMarker
			{...markerProps}
			coordinate={toCoordinate(position)}
			anchor={CENTRE_ANCHOR}
			draggable={isDraggable}
			stopPropagation
			onPress={() => onPress?.()}
			onDragEnd={({ nativeEvent }) => onDragEnd?.(toPosition(nativeEvent.coordinate))}
		>
			{children}
		</NativeMarker>
	);
}

function Polygon({ ring, holes = [], strokeColor, fillColor = "transparent", isDashed }) {
	// Google Maps throws on a polygon without points.
	if (ring.length === 0) return null;
	return (
		<NativePolygon
			coordinates={ring.map(toCoordinate)}
			holes={holes.map((hole) => hole.map(toCoordinate))}
			strokeColor={strokeColor}
			strokeWidth={2}
			fillColor={fillColor}
			lineDashPattern={isDashed ? DASH_PATTERN : undefined}
		/>
	);
}

function Polyline({ positions, color, isDashed }) {
	if (positions.length < 2) return null;
	return (
		<NativePolyline
			coordinates={positions.map(toCoordinate)}
			strokeColor={color}
			strokeWidth={3}
			lineDashPattern={isDashed ? DASH_PATTERN : undefined}
		/>
	);
}

export const maps = { MapView, Marker, Polygon, Polyline };
