import { useSyncExternalStore } from "react";

import { FakeMarker, FakePolygon, FakePolyline } from "./FakeMapOverlays";
import { FakeMapView } from "./FakeMapView";

export function createFakeMaps(settings) {
	const subscribeToPosition = (listener) => settings.subscribe("position", listener);

	function MapView({ showsUserLocation, ...props }) {
		const position = useSyncExternalStore(subscribeToPosition, () => settings.get("position"));
		const isVisible = showsUserLocation && settings.get("permissions").location === "granted";
		return <FakeMapView {...props} userPosition={isVisible ? position : null} />;
	}

	return { MapView, Marker: FakeMarker, Polygon: FakePolygon, Polyline: FakePolyline };
}
