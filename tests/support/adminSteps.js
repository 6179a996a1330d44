import { pressButton, pressLabel, renderSignedInApp } from "./renderApp";

/** Signs in as the area's admin, presses `entryName` in the Admin tab and returns the device. */
export async function openAdminEntry(area, entryName) {
	const device = await renderSignedInApp(area.admin);
	await pressLabel("Admin");
	await pressButton(entryName);
	return device;
}
