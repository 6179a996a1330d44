import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { formatCoordinates } from "../../src/messages/format";
import { saveForm } from "../support/inspection";
import { fillField, pressButton, pressLabel, restartApp } from "../support/renderApp";
import { renderReportDetail, selectMenuAction, waitForReport } from "../support/reportScreens";
import { createTestArea } from "../support/testArea";
import { createTestDevice } from "../support/testDevice";

let area;

beforeEach(async () => {
	area = await createTestArea();
});

async function createHeldReport() {
	const report = await area.createReport({ status: "approved" });
	return area.agent.post(`/reports/${report.id}/hold`, { reasonCode: "owner_objection" });
}

async function createPublicReport(fields) {
	const publicPath = `/dev/public/areas/${area.id}`;
	await area.anonymous.post(`${publicPath}/connect`, {});
	await area.anonymous.post(`${publicPath}/reports`, { ...area.center, ...fields });
	return (await area.agent.get("/reports")).reports[0];
}

test("check 6: Submit makes a complete report submitted, and History shows it", async () => {
	const report = await area.createReport({ status: "inspected" });
	await renderReportDetail(area.agent, report);

	await pressButton("Submit for approval");

	await screen.findByText("Submitted");
	await pressButton("Full history");
	await screen.findByText("History");
	expect(await screen.findByText("An agent submitted the report for approval")).toBeVisible();
});

test("the detail shows the resident's description", async () => {
	const description = "Flat tyres since May";
	const report = await createPublicReport({ description });

	await renderReportDetail(area.agent, report);

	expect(await screen.findByText(description)).toBeVisible();
});

test("the detail shows the resident's photo, which opens in the viewer", async () => {
	await renderReportDetail(area.agent, await createPublicReport({ photo: "vehicle-1.jpg" }));

	await pressLabel("Resident's photo 1");

	expect(await screen.findByLabelText("Resident's photo")).toBeOnTheScreen();
});

test("the detail shows the position on a mini-map and as coordinates", async () => {
	const report = await area.createReport();

	await renderReportDetail(area.agent, report);

	expect(screen.getByLabelText(`Map of ${report.address}`)).toBeOnTheScreen();
	expect(await screen.findByText(`${formatCoordinates(report)} · 0 m away`)).toBeVisible();
});

test("Submit opens the offence form when only an offence is missing", async () => {
	const report = await area.createReport({ status: "inspected", offence: null });
	await renderReportDetail(area.agent, report);

	await pressButton("Submit for approval");

	expect(await screen.findByText("To submit, add an offence.")).toBeOnTheScreen();
	expect(await screen.findByLabelText(/^Motive/)).toBeOnTheScreen();
});

test("Submit asks about unsaved changes to the sheet", async () => {
	const report = await area.createReport({ status: "inspected" });
	await renderReportDetail(area.agent, report);
	await pressButton(/^Vehicle sheet/);
	await fillField("Make", "Opel");
	await screen.findByText("Draft saved");
	await pressButton("Back");

	await pressButton("Submit for approval");

	expect(await screen.findByText("You have unsaved changes")).toBeOnTheScreen();
});

test("a submission queued offline ends editing", async () => {
	const report = await area.createReport({ status: "inspected" });
	const device = await renderReportDetail(area.agent, report);
	await device.setConnected(false);

	await pressButton("Submit for approval");

	await screen.findByText("Waiting to send");
	expect(screen.queryByText("Vehicle sheet")).toBeNull();
});

test.each(["granted", "denied"])("Navigate opens the map app with location %s", async (value) => {
	const report = await area.createReport();
	const device = createTestDevice();
	await device.setPermission("location", value);
	await renderReportDetail(area.agent, report, { device });

	await pressButton("Navigate");

	const destination = `${report.lat},${report.lng}`;
	const expectedUrl =
		Platform.OS === "ios" ? `maps:?daddr=${destination}` : `geo:${destination}?q=${destination}`;
	await waitFor(() => expect(device.openedUrls).toEqual([expectedUrl]));
});

test("a report closed offline in three taps is sent on reconnection", async () => {
	const report = await area.createReport();
	const device = await renderReportDetail(area.agent, report);
	await device.setConnected(false);

	await pressButton("Close report");
	await pressLabel("Moved by its owner");
	await pressButton("Close this report");

	await screen.findByText("Waiting to send");
	await device.setConnected(true);
	await waitForReport(area, report, { closure: { reasonCode: "moved_by_owner" } });
});

test("the list marks a report that was closed offline", async () => {
	const device = await renderReportDetail(area.agent, await area.createReport());
	await device.setConnected(false);
	await pressButton("Close report");
	await pressLabel("Moved by its owner");
	await saveForm("Close this report");

	await pressLabel("Back");

	await screen.findByLabelText("Search");
	expect(screen.getByText("To be closed")).toBeVisible();
});

test("closing for another reason needs a note", async () => {
	await renderReportDetail(area.agent, await area.createReport());
	await pressButton("Close report");

	await pressLabel("Other reason");
	await pressButton("Close this report");

	expect(await screen.findByText("Enter the reason")).toBeVisible();
});

test("a closed report shows its note", async () => {
	await renderReportDetail(area.agent, await area.createReport());
	await pressButton("Close report");
	await pressLabel("Other reason");

	await fillField("Note", "It is a film prop");
	await pressButton("Close this report");

	await screen.findByText("Closed: Other reason");
	expect(screen.getAllByText("It is a film prop")[0]).toBeVisible();
});

test("an agent holds a report", async () => {
	await renderReportDetail(area.agent, await area.createReport());

	await selectMenuAction("Put on hold");
	await pressLabel("Reported stolen");
	await pressButton("Hold this vehicle");

	expect(await screen.findByText("On hold: Reported stolen")).toBeVisible();
});

test("an approver releases a hold", async () => {
	const report = await createHeldReport();
	await renderReportDetail(area.approver, report);

	await pressButton("Release hold");
	await pressButton("Release this hold");

	await waitForReport(area, report, { status: "approved", hold: null });
});

test("a withdrawn approval shows its reason as a rejection", async () => {
	await renderReportDetail(area.approver, await createHeldReport());

	await selectMenuAction("Withdraw approval");
	await fillField("Reason", "The owner has taxed it");
	await pressButton("Withdraw this approval");

	expect(await screen.findByText("Rejected by the approver")).toBeVisible();
	expect(screen.getAllByText("The owner has taxed it")[0]).toBeVisible();
});

test("a report is closed as a duplicate of a nearby one", async () => {
	const mainReport = await area.createReport({ address: "15 Foundry Lane" });
	const report = await area.createReport();
	await renderReportDetail(area.agent, report);

	await pressButton(`Close as a duplicate of ${mainReport.referenceNumber}`);
	await pressButton("Close as duplicate");

	await waitForReport(area, report, { status: "closed_invalid", duplicateOfId: mainReport.id });
});

test("a plate's earlier case is shown", async () => {
	await area.createReport({ status: "collected", address: "3 Tanners Row" });

	await renderReportDetail(area.agent, await area.createReport({ status: "inspected" }));

	expect(await screen.findByText("Earlier cases of this plate")).toBeVisible();
});

test("a status change by someone else is announced", async () => {
	const report = await area.createReport();
	await renderReportDetail(area.agent, report);

	await area.secondAgent.post(`/reports/${report.id}/close`, { reasonCode: "private_land" });

	expect(await screen.findByText("This report has changed from New to Closed.")).toBeVisible();
});

test("a report that leaves the operator's list says so", async () => {
	const report = await createHeldReport();
	await renderReportDetail(area.operator, report);

	await area.approver.post(`/reports/${report.id}/withdraw-approval`, { note: "Taxed" });

	expect(await screen.findByText("This report is no longer available")).toBeVisible();
});

test("the timeline is readable after an offline restart", async () => {
	const sentence = "An agent reported the vehicle in the field";
	const device = await renderReportDetail(area.agent, await area.createReport());
	await screen.findByText(sentence);

	await device.setConnected(false);
	restartApp(device);
	await pressButton(/14 Foundry Lane/);

	expect(await screen.findByText(sentence)).toBeVisible();
});
