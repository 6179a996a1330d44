import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressLabel, pressText } from "./renderApp";
import { renderReportDetail, waitForReport } from "./reportScreens";
import { createTestArea } from "./testArea";

/** Opens the area's only report from the list. */
export async function openOnlyReport() {
	await pressText("14 Foundry Lane");
}

/**
 * Signs an agent in to a new area that has one report, and opens that report.
 * The returned `waitForReport(expectedFields)` is bound to that report.
 */
export async function startInspection({ device, ...reportFields } = {}) {
	const area = await createTestArea();
	const report = await area.createReport(reportFields);
	const signedInDevice = await renderReportDetail(area.agent, report, { device });
	return {
		area,
		report,
		device: signedInDevice,
		waitForReport: (expectedFields) => waitForReport(area, report, expectedFields),
	};
}

export const openSheet = () => pressLabel(/^Vehicle sheet/);

/** Presses a form's save button and waits until the form has closed. */
export async function saveForm(buttonLabel) {
	await pressButton(buttonLabel);
	// Comparing the count avoids printing a whole element tree on each failed poll.
	await waitFor(() => expect(screen.queryAllByLabelText(buttonLabel).length).toBe(0));
}
