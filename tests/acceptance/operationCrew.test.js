import { screen, waitFor } from "@testing-library/react-native";

import {
	openNewOperation,
	openOperation,
	openOperationsTab,
	recordOutcome,
} from "../support/operationSteps";
import { fillField, pressButton, pressLabel, restartApp } from "../support/renderApp";
import { waitForReport } from "../support/reportScreens";
import { createTestArea } from "../support/testArea";

function placeHold(area, report) {
	return area.agent.post(`/reports/${report.id}/hold`, { reasonCode: "reported_stolen" });
}

/** Files a report in the fake public system and takes it to approved. */
async function createCitizenReport(area, plate) {
	const publicPath = `/dev/public/areas/${area.id}/reports`;
	const { id: publicId } = await area.anonymous.post(publicPath, area.center);
	const { reports } = await area.agent.get("/reports");
	const report = reports.find(({ status }) => status === "new");
	await area.advanceReport(report, "approved", { sheet: { plate } });
	const getPublicStatus = async () =>
		(await area.anonymous.get(`/dev/public/reports/${publicId}.json`)).status;
	return { ...report, getPublicStatus };
}

test("check 10: the last outcome ends the operation and the public feed gets the statuses", async () => {
	const area = await createTestArea();
	await area.anonymous.post(`/dev/public/areas/${area.id}/connect`, {});
	const collectedReport = await createCitizenReport(area, "FG58-WSE");
	const missingReport = await createCitizenReport(area, "YP57-OAC");
	const reports = [collectedReport, missingReport];
	const { id } = await area.createOperation({ reports, status: "in_progress" });
	await openOperation(area);

	await recordOutcome("Collected", "FG58-WSE");
	await recordOutcome("Not found", "YP57-OAC");

	expect(await screen.findByText("Operation done")).toBeOnTheScreen();
	expect((await area.operator.get(`/operations/${id}`)).status).toBe("done");
	await waitFor(async () => expect(await collectedReport.getPublicStatus()).toBe("fixed"));
	await waitFor(async () =>
		expect(await missingReport.getPublicStatus()).toBe("no_further_action"),
	);
});

test("the next stop briefs the crew", async () => {
	const area = await createTestArea();
	const report = await area.createReport({
		status: "approved",
		sheet: { vin: "WF0JXXGAJJ9A12345", recoveryFlags: ["wheels_missing"], notes: "Rear gate" },
		offence: { conditions: ["hazardous_fluids"] },
	});
	await area.createOperation({ reports: [report] });

	await openOperation(area);

	for (const text of ["WF0JXXGAJJ9A12345", "Wheels missing", "Hazardous fluids", "Rear gate"]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test("a collection records its photo and destination", async () => {
	const { area, reports } = await openNewOperation(1, "in_progress");

	await pressButton("Collected");
	await pressButton(/gallery/i);
	await screen.findByLabelText("Remove photo");
	await fillField("Taken to (optional)", "Northgate pound");
	await pressButton("Mark FG58-WSE collected");

	await waitForReport(area, reports[0], {
		collection: { destination: "Northgate pound", photoId: expect.any(String) },
	});
});

test("a collection offers the previous collection's destination", async () => {
	const { area, reports, operation } = await openNewOperation(2, "in_progress");
	const outcome = { operationId: operation.id, outcome: "collected", destination: "North pound" };
	await area.operator.post(`/reports/${reports[0].id}/outcome`, outcome);
	await screen.findByText("Next stop · 2 of 2");

	await pressLabel("Collected");

	expect(await screen.findByLabelText("Taken to (optional)")).toHaveDisplayValue("North pound");
});

test("Could not collect returns the report to approved with its reason", async () => {
	const { area, reports } = await openNewOperation(2, "in_progress");

	await pressButton("Could not collect");
	await pressLabel("Access blocked");
	await pressButton("Leave FG58-WSE in place");

	await waitForReport(area, reports[0], {
		status: "approved",
		collectionFailure: { reasonCode: "access_blocked" },
	});
});

test("any stop can be chosen next", async () => {
	const { area, reports } = await openNewOperation(2, "in_progress");

	await pressLabel(/^Stop 2,/);
	await pressButton(/Go here next/);
	await recordOutcome("Collected", "YP57-OAC");

	await waitForReport(area, reports[1], { status: "collected" });
});

test("an offline crew starts and finishes an operation, which is sent after a restart", async () => {
	const { device, getOperation } = await openNewOperation(2);
	await device.setConnected(false);

	await pressButton("Start operation");
	await recordOutcome("Collected", "FG58-WSE");
	await recordOutcome("Not found", "YP57-OAC");
	await screen.findByText("3 changes waiting to send");
	restartApp(device);
	await device.setConnected(true);

	await waitFor(async () => expect((await getOperation()).status).toBe("done"));
});

test("a hold alerts the crew on another screen until they acknowledge it", async () => {
	const area = await createTestArea();
	const report = await area.createReport({ status: "scheduled" });
	const device = await openOperationsTab(area);
	await screen.findByText("Flatbed 2");

	await placeHold(area, report);

	expect(await screen.findByText("On hold: Reported stolen")).toBeOnTheScreen();
	restartApp(device);
	await pressButton("I understand");
	await waitFor(() => expect(screen.queryByText("Do not collect")).toBeNull());
});

test("a cancellation on another phone alerts the crew", async () => {
	const { area, operation } = await openNewOperation(1, "in_progress");

	const cancellation = { status: "cancelled", version: operation.version };
	await area.operator.patch(`/operations/${operation.id}`, cancellation);

	expect(await screen.findByText("Do not collect")).toBeOnTheScreen();
});

test("a hold blocks an open confirmation instead of moving it to the next vehicle", async () => {
	const { area, reports } = await openNewOperation(2, "in_progress");
	await pressButton("Collected");
	await screen.findByLabelText("Mark FG58-WSE collected");

	await placeHold(area, reports[0]);
	await pressButton("I understand");

	expect(await screen.findByText("Leave this vehicle")).toBeOnTheScreen();
	expect(screen.queryByLabelText(/^Mark /)).toBeNull();
});

test("a vehicle that was held while the crew was offline is recorded as a late collection", async () => {
	const { area, reports, device } = await openNewOperation(2, "in_progress");
	await device.setConnected(false);
	await placeHold(area, reports[0]);

	await recordOutcome("Collected", "FG58-WSE");
	await device.setConnected(true);

	expect(await screen.findByText("Collected after it left the route")).toBeOnTheScreen();
	await waitForReport(area, reports[0], { status: "collected", collection: { isLate: true } });
});
