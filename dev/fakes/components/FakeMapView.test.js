import { fireEvent, render, screen } from "@testing-library/react-native";

import { FakeMarker } from "./FakeMapOverlays";
import { FakeMapView } from "./FakeMapView";
import { createProjection } from "./projection";

const POSITION = { lat: 52.48, lng: -1.9 };
const REGION = { ...POSITION, latDelta: 0.01, lngDelta: 0.01 };

test("a marker is pressable by its accessibility label", () => {
	const onPress = jest.fn();
	render(
		<FakeMapView initialRegion={REGION}>
			<FakeMarker position={POSITION} accessibilityLabel="Foundry Lane" onPress={onPress} />
		</FakeMapView>,
	);

	fireEvent.press(screen.getByRole("button", { name: "Foundry Lane" }));

	expect(onPress).toHaveBeenCalledTimes(1);
});

test("a press event on the map passes its position to onPress", () => {
	const onPress = jest.fn();
	render(<FakeMapView testID="map" initialRegion={REGION} onPress={onPress} />);

	fireEvent.press(screen.getByTestId("map"), POSITION);

	expect(onPress).toHaveBeenCalledWith(POSITION);
});

test("toPosition inverts toPoint", () => {
	const { toPoint, toPosition } = createProjection(REGION, { width: 390, height: 500 });

	const position = toPosition(toPoint({ lat: 52.483, lng: -1.897 }));

	expect(position).toEqual({ lat: expect.closeTo(52.483, 8), lng: expect.closeTo(-1.897, 8) });
});
