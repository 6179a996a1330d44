import { screen, waitFor } from "@testing-library/react-native";

import {
	fillField,
	pressButton,
	pressLabel,
	pressText,
	renderSignedInApp,
} from "../support/renderApp";
import { waitForReport } from "../support/reportScreens";
import { createTestArea } from "../support/testArea";

const APPROVE_LABEL = "Approve KX09-RTV";
const REJECT_LABEL = "Reject KX09-RTV";

let area;

beforeEach(async () => {
	area = await createTestArea();
});

async function openQueue(user = area.approver) {
	const device = await renderSignedInApp(user);
	await pressLabel(/Approvals$/);
	return device;
}

async function openOnlyCase(user) {
	const device = await openQueue(user);
	await pressText("Just submitted");
	await screen.findByLabelText("Full report");
	return device;
}

function placeHold(report) {
	return area.agent.post(`/reports/${report.id}/hold`, { reasonCode: "reported_stolen" });
}

function uploadNoticePhoto(report) {
	return area.uploadPhoto(report, { purpose: "notice" });
}

async function placeNotice(report, photo) {
	const notice = { photoId: photo.id, placedAt: new Date().toISOString() };
	await area.agent.post(`/reports/${report.id}/notice`, notice);
}

test("check 7: Approve is disabled for the approver who submitted the report", async () => {
	await area.createReport({ status: "submitted" });
	const { version } = await area.agent.get("/me");
	await area.admin.patch(`/users/${area.agent.id}`, { role: "approver", version });

	await openOnlyCase(area.agent);

	expect(screen.getByLabelText("Approve")).toBeDisabled();
	expect(screen.getByText(/You submitted this report/)).toBeOnTheScreen();
});

test("check 8: Reject with an empty reason fails", async () => {
	const report = await area.createReport({ status: "submitted" });
	await openOnlyCase();

	await pressButton("Reject");
	await fillField("Reason", "  ");
	await pressButton(REJECT_LABEL);

	expect(await screen.findByText(/Enter a reason/)).toBeOnTheScreen();
	expect((await area.getReport(report)).status).toBe("submitted");
});

test("check 8: Reject with a reason sends the report back to inspected", async () => {
	const report = await area.createReport({ status: "submitted" });
	await openOnlyCase();

	await pressButton("Reject");
	await fillField("Reason", "The plate is not visible");
	await pressButton(REJECT_LABEL);

	expect(await screen.findByText("Nothing to approve")).toBeOnTheScreen();
	expect(await area.getReport(report)).toMatchObject({
		status: "inspected",
		approval: { note: "The plate is not visible" },
	});
});

test("approving during a running notice needs an explicit confirmation", async () => {
	const report = await area.createReport({ status: "submitted" });
	await placeNotice(report, await uploadNoticePhoto(report));
	await openOnlyCase();
	await pressButton("Approve");

	await pressButton(APPROVE_LABEL);
	await screen.findByText(/Confirm this, or wait/);
	await pressLabel("Approve before the notice ends");
	await pressButton(APPROVE_LABEL);

	await waitForReport(area, report, { status: "approved" });
});

test("a report that changes while it is open needs a fresh look, and the note is kept", async () => {
	const report = await area.createReport({ status: "submitted" });
	const photo = await uploadNoticePhoto(report);
	await openOnlyCase();
	await pressButton("Approve");
	await fillField("Decision note (optional)", "Owner not traced");

	await placeNotice(report, photo);

	await screen.findByText("This report has changed");
	expect(screen.queryByLabelText(APPROVE_LABEL)).toBeNull();
	await pressButton("Show the latest details");
	await screen.findByText("The notice is still running");
	expect(screen.getByLabelText("Decision note (optional)")).toHaveDisplayValue("Owner not traced");
});

test("a decision is disabled offline", async () => {
	await area.createReport({ status: "submitted" });
	const device = await openOnlyCase();
	await pressButton("Approve");

	await device.setConnected(false);

	await waitFor(() => expect(screen.getByLabelText(APPROVE_LABEL)).toBeDisabled());
});

test("a vehicle collected while on hold is flagged in the queue", async () => {
	const report = await area.createReport({ status: "approved" });
	const operation = await area.createOperation({ reports: [report], status: "in_progress" });
	await placeHold(report);
	const outcome = { operationId: operation.id, outcome: "collected" };
	await area.operator.post(`/reports/${report.id}/outcome`, outcome);

	await openQueue();

	expect(await screen.findByText(/^Collected while on hold ·/)).toBeOnTheScreen();
});

test("a decision opens the next case of the queue", async () => {
	await area.createReport({ status: "submitted", address: "5 Quarry Close" });
	const nextReport = await area.createReport({ status: "submitted", sheet: { plate: "YP57-OAC" } });
	await openQueue();
	await pressText("5 Quarry Close");

	await pressButton("Approve");
	await pressButton(APPROVE_LABEL);

	expect(await screen.findByText(`Review ${nextReport.referenceNumber}`)).toBeOnTheScreen();
});

test("a held case is released and approved without leaving the review", async () => {
	const report = await area.createReport({ status: "submitted" });
	await placeHold(report);
	await openOnlyCase();

	await pressButton("Release hold");
	await pressButton("Release this hold");
	await pressButton("Approve");
	await pressButton(APPROVE_LABEL);

	await waitForReport(area, report, { status: "approved" });
});

test("a hold on another report of the plate disables Approve and links to that report", async () => {
	const heldReport = await area.createReport({ status: "inspected" });
	await placeHold(heldReport);
	await area.createReport({ status: "submitted" });

	await openOnlyCase();

	expect(await screen.findByLabelText(`Open report ${heldReport.referenceNumber}`)).toBeEnabled();
	expect(screen.getByLabelText("Approve")).toBeDisabled();
});

test("a slow decision does not close a screen that was opened meanwhile", async () => {
	await area.createReport({ status: "submitted" });
	const device = await openOnlyCase();
	const request = device.delayRequests({ path: /decision$/ });
	await pressButton("Approve");
	await pressButton(APPROVE_LABEL);
	await pressLabel("Full report");

	request.release();
	await screen.findByText("KX09-RTV approved");
	await pressButton("More actions");

	expect(await screen.findByText("Share case file")).toBeOnTheScreen();
});
