import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "./renderApp";
import { renderReportDetail } from "./reportScreens";
import { createTestArea } from "./testArea";

export async function pressLabel(label) {
	fireEvent.press(await screen.findByLabelText(label));
}

/** Opens the area's only report from the list. */
export async function openOnlyReport() {
	fireEvent.press(await screen.findByText("14 Foundry Lane"));
}

/**
 * Signs an agent in to a new area that has one report, and opens that report.
 * `waitForReport(expected)` waits until the server's copy matches the partial report `expected`.
 */
export async function startInspection({ device, ...reportFields } = {}) {
	const area = await createTestArea();
	const report = await area.createReport(reportFields);
	const signedInDevice = await renderReportDetail(area.agent, report, { device });
	const waitForReport = (expected) =>
		waitFor(async () => expect(await area.getReport(report)).toMatchObject(expected));
	return { area, report, device: signedInDevice, waitForReport };
}

export const openSheet = () => pressLabel(/^Vehicle sheet/);

/** Presses a form's save button and waits until the form has closed. */
export async function saveForm(buttonLabel) {
	await pressButton(buttonLabel);
	// Comparing the count avoids printing a whole element tree on each failed poll.
	await waitFor(() => expect(screen.queryAllByLabelText(buttonLabel).length).toBe(0));
}
