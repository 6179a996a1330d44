import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, renderSignedInApp } from "./renderApp";

export async function pressLabel(label) {
	fireEvent.press(await screen.findByLabelText(label));
}

/** Signs in as the area's admin, presses `entryName` in the Admin tab and returns the device. */
export async function openAdminEntry(area, entryName) {
	const device = await renderSignedInApp(area.admin);
	await pressLabel("Admin");
	await pressButton(entryName);
	return device;
}
