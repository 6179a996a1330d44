import { watchPositionAsync } from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

const waitForPromises = () => new Promise((resolve) => setTimeout(resolve));

test("watchPosition passes each fix as lat, lng and accuracy", () => {
	const listener = jest.fn();
	watchPositionAsync.mockImplementation(async (options, onFix) =>
		onFix({ coords: { latitude: 52, longitude: -1, accuracy: 5 } }),
	);

	location.watchPosition(listener);

	expect(listener).toHaveBeenCalledWith({ lat: 52, lng: -1, accuracy: 5 });
});

test("unsubscribing before the watch has started removes it", async () => {
	const remove = jest.fn();
	watchPositionAsync.mockResolvedValue({ remove });

	location.watchPosition(jest.fn())();
	await waitForPromises();

	expect(remove).toHaveBeenCalledTimes(1);
});
