import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressLabel, pressText, renderSignedInApp } from "./renderApp";
import { createTestArea } from "./testArea";

// From south to north, about 220 m apart, the first at the town centre.
const VEHICLES = [
	{ address: "5 Quarry Close", plate: "FG58-WSE" },
	{ address: "88 Alder Road", plate: "YP57-OAC" },
	{ address: "9 Market Square", plate: "HN13-KKA" },
];

/** Returns a new area with up to three approved reports. */
export async function createAreaWithVehicles(vehicleCount) {
	const area = await createTestArea();
	const reports = [];
	for (const [index, { address, plate }] of VEHICLES.slice(0, vehicleCount).entries()) {
		const lat = area.center.lat + index * 0.002;
		reports.push(await area.createReport({ status: "approved", address, lat, sheet: { plate } }));
	}
	return { area, reports };
}

export async function openOperationsTab(area) {
	const device = await renderSignedInApp(area.operator);
	await pressLabel("Operations");
	return device;
}

/** Signs in as the operator and opens the area's only operation. */
export async function openOperation(area) {
	const device = await openOperationsTab(area);
	await pressText("Flatbed 2");
	await screen.findByLabelText("Edit operation");
	return device;
}

/** Creates an operation with `vehicleCount` stops and opens it on the operator's phone. */
export async function openNewOperation(vehicleCount, status) {
	const { area, reports } = await createAreaWithVehicles(vehicleCount);
	const operation = await area.createOperation({ reports, status });
	const device = await openOperation(area);
	const getOperation = () => area.operator.get(`/operations/${operation.id}`);
	return { area, reports, operation, device, getOperation };
}

/** Records "Collected" or "Not found" for the next stop, which must have `plate`. */
export async function recordOutcome(outcomeLabel, plate) {
	await pressButton(outcomeLabel);
	await pressButton(`Mark ${plate} ${outcomeLabel.toLowerCase()}`);
	await waitFor(() => expect(screen.queryByLabelText(/^Mark /)).toBeNull());
}
