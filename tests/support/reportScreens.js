import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText, renderSignedInApp } from "./renderApp";

/** Signs in as `user`, opens `report` from the list and returns the device. */
export async function renderReportDetail(user, report, options) {
	const device = await renderSignedInApp(user, options);
	await pressText(report.address);
	await screen.findByText(`Report ${report.referenceNumber}`);
	return device;
}

export async function selectMenuAction(label) {
	await pressButton("More actions");
	await pressText(label);
}

/** Waits until the server's copy of `report` has `expectedFields`. */
export function waitForReport(area, report, expectedFields) {
	return waitFor(async () => expect(await area.getReport(report)).toMatchObject(expectedFields));
}
