import { fireEvent, screen } from "@testing-library/react-native";

import { openSheet, saveForm, startInspection } from "../support/inspection";
import { fillField, pressLabel } from "../support/renderApp";
import { selectMenuAction } from "../support/reportScreens";
import { drawStroke, openDrawing } from "../support/touchDrawing";

const SHEET_REQUEST = { method: "PUT", path: /\/sheet$/ };
const PLATE_REFUSAL = {
	status: 422,
	body: { code: "validation_failed", fieldErrors: [{ field: "plate", code: "invalid_plate" }] },
};

async function saveModel(model) {
	await openSheet();
	await fillField("Model", model);
	await saveForm("Save sheet");
}

async function leaveReportForSync() {
	await pressLabel("Back");
	await pressLabel(/Settings$/);
	fireEvent.press(await screen.findByText(/^Last(:| sync) /));
	await screen.findByLabelText("Sync now");
}

/** The report is closed elsewhere while the user edits its sheet offline. */
async function openSyncWithRefusedSheet() {
	const { area, report, device } = await startInspection({ status: "inspected" });
	await device.setConnected(false);
	await saveModel("Focus");
	await area.secondAgent.post(`/reports/${report.id}/close`, { reasonCode: "vehicle_absent" });
	await device.setConnected(true);
	await leaveReportForSync();
	await screen.findByText("1 change needs attention");
}

test("check 4: a sheet and a drawing saved offline show 2 pending, then reach the server", async () => {
	const { area, report, device } = await startInspection({ status: "inspected" });
	await device.setConnected(false);
	await saveModel("Focus");
	await openDrawing();
	await drawStroke();
	await saveForm("Save drawing");
	expect(await screen.findByText("2 pending")).toBeOnTheScreen();

	await device.setConnected(true);

	expect(await screen.findByText("Synced")).toBeOnTheScreen();
	const { sheet, drawing, media } = await area.getReport(report);
	expect(sheet.model).toBe("Focus");
	expect(drawing.strokes).toHaveLength(1);
	expect(media).toContainEqual(expect.objectContaining({ id: drawing.imageId, kind: "drawing" }));
});

test("a report's menu leads to its unsent changes", async () => {
	const { device } = await startInspection({ status: "inspected" });
	await device.setConnected(false);
	await saveModel("Focus");

	await selectMenuAction("Unsent changes");

	expect(await screen.findByLabelText("Vehicle sheet, Waiting to send")).toBeOnTheScreen();
});

test("a refused item shows why, and what was entered", async () => {
	await openSyncWithRefusedSheet();

	await pressLabel("Vehicle sheet, Not accepted");

	expect(await screen.findByText(/Its status is now “closed”/)).toBeOnTheScreen();
	expect(await screen.findByText("Focus")).toBeOnTheScreen();
});

test("an edit that a closed report refused offers no Retry", async () => {
	await openSyncWithRefusedSheet();

	await screen.findByText(/Its status is now “closed”/);

	expect(screen.queryByLabelText("Retry: Vehicle sheet")).toBeNull();
});

test("a refused item is discarded after a confirmation that names the vehicle", async () => {
	await openSyncWithRefusedSheet();

	await pressLabel("Discard: Vehicle sheet");
	await screen.findByText(/KX09-RTV .* at 14 Foundry Lane will be removed/);
	await pressLabel("Discard");

	expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("Retry sends a refused item again", async () => {
	const { device, waitForReport } = await startInspection({ status: "inspected" });
	device.stubResponses(SHEET_REQUEST, PLATE_REFUSAL);
	await saveModel("Focus");

	await pressLabel("Retry: Vehicle sheet");

	await waitForReport({ sheet: { model: "Focus" } });
});

test("Edit opens the form with the refused values", async () => {
	const { device } = await startInspection({ status: "inspected" });
	device.stubResponses(SHEET_REQUEST, PLATE_REFUSAL);
	await saveModel("Focus");

	await pressLabel("Edit: Vehicle sheet");

	expect(await screen.findByLabelText("Model")).toHaveDisplayValue("Focus");
});

test("an item that is being retried shows the reason", async () => {
	const { device } = await startInspection({ status: "inspected" });
	device.stubResponses({ ...SHEET_REQUEST, count: Infinity }, { status: 503, body: {} });
	await saveModel("Focus");

	await leaveReportForSync();

	expect(await screen.findByText(/not responding. It will be sent again/)).toBeOnTheScreen();
});

test("Sync now says when the server cannot be reached", async () => {
	const { device } = await startInspection();
	await leaveReportForSync();
	await device.setConnected(false);

	await pressLabel("Sync now");

	expect(await screen.findByText(/^The server can't be reached/)).toBeOnTheScreen();
});

test("an unsaved draft is listed and can be continued", async () => {
	await startInspection({ status: "inspected" });
	await openSheet();
	await fillField("Model", "Focus");
	await screen.findByText("Draft saved");
	await pressLabel("Back");
	await screen.findByLabelText(/^Vehicle sheet.*Unsaved/);
	await leaveReportForSync();

	await pressLabel("Vehicle sheet, Draft, not saved yet");
	await pressLabel("Continue: Vehicle sheet draft");

	expect(await screen.findByLabelText("Model")).toHaveDisplayValue("Focus");
});

test("a refused sheet can be corrected while a Submit waits for it", async () => {
	const { device, waitForReport } = await startInspection({ status: "inspected" });
	await device.setConnected(false);
	await saveModel("Focus");
	await pressLabel("Submit for approval");
	await screen.findByText("2 pending");
	device.stubResponses(SHEET_REQUEST, PLATE_REFUSAL);
	await device.setConnected(true);

	await screen.findByText(/once you have dealt with what needs attention/);
	await pressLabel("Edit: Vehicle sheet");
	await fillField("Plate (optional)", "BD62-LNW");
	await saveForm("Save sheet");

	await waitForReport({ status: "submitted", sheet: { model: "Focus", plate: "BD62-LNW" } });
});
