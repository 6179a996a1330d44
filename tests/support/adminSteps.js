import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton, pressLabel, renderSignedInApp } from "./renderApp";

/** Signs in as the area's admin, presses `entryName` in the Admin tab and returns the device. */
export async function openAdminEntry(area, entryName) {
	const device = await renderSignedInApp(area.admin);
	await pressLabel("Admin");
	await pressButton(entryName);
	return device;
}

export async function pressMap([lat, lng]) {
	fireEvent.press(await screen.findByTestId("boundary-map"), { lat, lng });
}

/** Goes from Awaiting assignment to the boundary step, and taps each of `vertices`. */
export async function drawNewArea(vertices) {
	await pressButton("Create your area");
	await fillField("Area name", "Westmere");
	await pressButton("Next: the boundary");
	for (const vertex of vertices) await pressMap(vertex);
}
