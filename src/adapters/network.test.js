import { addEventListener, configure } from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
	addEventListener: jest.fn(),
	configure: jest.fn(),
}));

function collectEvents(values) {
	const events = [];
	addEventListener.mockImplementation((listener) =>
		values.forEach((isConnected) => listener({ isConnected })),
	);
	createNetwork().subscribe((isConnected) => events.push(isConnected));
	return events;
}

test("only changes of connectivity reach the listener", () => {
	expect(collectEvents([true, true, false, false, true])).toEqual([true, false, true]);
});

test("an unknown state counts as connected", () => {
	expect(collectEvents([null])).toEqual([true]);
});

test("NetInfo's reachability requests are disabled", () => {
	createNetwork();

	expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
