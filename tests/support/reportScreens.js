import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, renderSignedInApp } from "./renderApp";

/** Signs in as `user`, opens `report` from the list and returns the device. */
export async function renderReportDetail(user, report, options) {
	const device = await renderSignedInApp(user, options);
	fireEvent.press(await screen.findByText(report.address));
	await screen.findByText(`Report ${report.referenceNumber}`);
	return device;
}

export async function selectMenuAction(label) {
	await pressButton("More actions");
	fireEvent.press(await screen.findByText(label));
}

/** Presses the chip or the choice whose label matches `label`. */
export async function selectOption(label) {
	fireEvent.press(await screen.findByLabelText(label));
}
