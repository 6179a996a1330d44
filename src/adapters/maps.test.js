import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import NativeMapView from "react-native-maps";

import { maps } from "./maps";

jest.mock("react-native-maps", () => {
	const { Component, createElement } = require("react");
	class MockMapView extends Component {
		animateToRegion() {}
		render() {
			return createElement("MapView", this.props);
		}
	}
	return { __esModule: true, default: MockMapView, Marker: "Marker", Polygon: "Polygon" };
});

const { MapView, Marker, Polygon } = maps;
const REGION = { lat: 52, lng: -1, latDelta: 0.1, lngDelta: 0.2 };
const COORDINATE = { latitude: 52, longitude: -1 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 0.1, longitudeDelta: 0.2 };

function renderMap(props) {
	render(<MapView testID="map" initialRegion={REGION} {...props} />);
	return screen.getByTestId("map");
}

test("a map press passes its position", () => {
	const onPress = jest.fn();

	fireEvent.press(renderMap({ onPress }), { nativeEvent: { coordinate: COORDINATE } });

	expect(onPress).toHaveBeenCalledWith({ lat: 52, lng: -1 });
});

test("a marker press is not also a map press", () => {
	const onPress = jest.fn();

	fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: "marker-press" } });

	expect(onPress).not.toHaveBeenCalled();
});

test("onRegionChange receives the region when the movement ends", () => {
	const onRegionChange = jest.fn();

	fireEvent(renderMap({ onRegionChange }), "regionChangeComplete", NATIVE_REGION);

	expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test("animateToRegion is deferred until the map is ready", () => {
	const animateToRegion = jest.spyOn(NativeMapView.prototype, "animateToRegion");
	const ref = createRef();
	const map = renderMap({ ref });

	ref.current.animateToRegion(REGION);
	expect(animateToRegion).not.toHaveBeenCalled();
	fireEvent(map, "mapReady");

	expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

test("a marker's drag passes its final position", () => {
	const onDragEnd = jest.fn();
	render(<Marker testID="marker" position={{ lat: 0, lng: 0 }} onDragEnd={onDragEnd} />);

	fireEvent(screen.getByTestId("marker"), "dragEnd", { nativeEvent: { coordinate: COORDINATE } });

	expect(onDragEnd).toHaveBeenCalledWith({ lat: 52, lng: -1 });
});

test("a polygon without points renders nothing", () => {
	render(<Polygon ring={[]} />);

	expect(screen.toJSON()).toBeNull();
});
