import { createTestDevice } from "../../tests/support/testDevice";
import { createDeviceAdapters } from "./createDeviceAdapters";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-maps", () => ({}));
jest.mock("expo-video", () => ({}));
jest.mock("./apiUrl", () => ({ parseApiUrl: () => "https://api.example.org" }));

function describeShape(value) {
	return typeof value === "object"
		? Object.fromEntries(
				Object.entries(value).map(([name, member]) => [name, describeShape(member)]),
			)
		: typeof value;
}

test("the device adapters have every member that the fakes have", () => {
	const fakeAdapters = createTestDevice({ apiUrl: "https://api.example.org" }).createAdapters();

	expect(describeShape(createDeviceAdapters())).toMatchObject(describeShape(fakeAdapters));
});
