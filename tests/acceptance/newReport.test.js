import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, renderSignedInApp } from "../support/renderApp";
import { renderReportDetail, selectMenuAction } from "../support/reportScreens";
import { createTestArea } from "../support/testArea";
import { createTestDevice } from "../support/testDevice";

let area;

beforeEach(async () => {
	area = await createTestArea();
});

async function tapMap(position) {
	fireEvent.press(await screen.findByTestId("position-picker"), position);
}

async function listReports() {
	return (await area.agent.get("/reports")).reports;
}

test("a report is created at the GPS position", async () => {
	await renderSignedInApp(area.agent);
	await pressButton("New report");
	await screen.findByLabelText("Vehicle position");

	await fillField("Address (optional)", "Behind the depot");
	await pressButton("Create report");

	await screen.findByText("Waiting for inspection");
	expect(await listReports()).toMatchObject([{ ...area.center, address: "Behind the depot" }]);
});

test("with location denied, a report is created where the map was tapped", async () => {
	const position = { ...area.center, lat: area.center.lat + 0.001 };
	const device = createTestDevice();
	await device.setPermission("location", "denied");
	await renderSignedInApp(area.agent, { device });
	await pressButton("New report");
	await screen.findByText("Location is off");

	await tapMap(position);
	await pressButton("Create report");

	await screen.findByText("Waiting for inspection");
	expect(await listReports()).toMatchObject([position]);
});

test("check 11: a report outside the area is refused, and the input is kept", async () => {
	await renderSignedInApp(area.agent);
	await pressButton("New report");
	await tapMap({ ...area.center, lat: area.center.lat + 1 });
	await fillField("Address (optional)", "Far Lane");

	await pressButton("Create report");

	expect(await screen.findByText("Outside your intervention area")).toBeVisible();
	expect(screen.getByLabelText("Address (optional)")).toHaveDisplayValue("Far Lane");
	expect(await listReports()).toEqual([]);
});

test("creating a report is disabled offline", async () => {
	const device = await renderSignedInApp(area.agent);
	await pressButton("New report");
	await screen.findByLabelText("Vehicle position");

	await device.setConnected(false);

	await waitFor(() => expect(screen.getByLabelText("Create report")).toBeDisabled());
});

test("an open report near the pin is shown before creating another", async () => {
	const report = await area.createReport();
	await renderSignedInApp(area.agent);

	await pressButton("New report");

	expect(await screen.findByText(`Same spot · ${report.referenceNumber}`)).toBeVisible();
});

test("going back with a typed address asks before discarding it", async () => {
	await renderSignedInApp(area.agent);
	await pressButton("New report");
	await fillField("Address (optional)", "Behind the depot");

	await pressButton("Back");

	expect(await screen.findByText("Discard what you entered?")).toBeOnTheScreen();
});

test("an agent corrects a report's position and address", async () => {
	const report = await area.createReport();
	const position = { ...area.center, lat: area.center.lat + 0.001 };
	await renderReportDetail(area.agent, report);
	await selectMenuAction("Correct position");

	await tapMap(position);
	await fillField("Address", "41 Foundry Lane");
	await pressButton("Save position");

	await screen.findByText("An agent corrected the position");
	expect(await area.getReport(report)).toMatchObject({ ...position, address: "41 Foundry Lane" });
});
