import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { startPreview } from "../support/preview.mjs";

const ADDRESS = "14 Foundry Lane";
const PLATE = "KX09-RTV";

let preview;

before(async () => {
	preview = await startPreview({ isSeeded: false });
});

after(() => preview.stop());

// Screens below the top one stay mounted, so every locator is limited to what is visible.
const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const clickRole = (page, role, name) =>
	page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
const clickButton = (page, name) => clickRole(page, "button", name);
const fillField = (page, label, text) =>
	page.getByRole("textbox", { name: label, exact: true }).fill(text);

async function createAndSubmitReport(page) {
	await clickButton(page, "New report");
	await fillField(page, "Address (optional)", ADDRESS);
	await clickButton(page, "Create report");

	await clickButton(page, /^Vehicle sheet/);
	await clickButton(page, "Gallery");
	await fillField(page, "Plate (optional)", "kx09 rtv");
	await fillField(page, "Make", "Ford");
	await fillField(page, "Model", "Fiesta");
	await clickRole(page, "radio", "Damaged");
	await clickButton(page, "Save and add offence");

	await fillField(page, /^Motive/, "Two flat tyres and no tax");
	await clickButton(page, "Save offence");

	await findText(page, "Inspected").waitFor();
	await clickButton(page, "Submit for approval");
	await findText(page, "Submitted").waitFor();
}

async function approveReport(page) {
	await clickRole(page, "tab", "1 Approvals");
	await findText(page, ADDRESS).last().click();
	await clickButton(page, "Approve");
	await clickButton(page, `Approve ${PLATE}`);
	await findText(page, "Nothing to approve").waitFor();
}

async function collectVehicle(page) {
	await clickRole(page, "tab", "Operations");
	await clickButton(page, "New operation");
	await fillField(page, "Truck", "Flatbed 2");
	await clickButton(page, "Choose vehicles");
	await clickRole(page, "checkbox", new RegExp(`^${PLATE}`));
	await clickButton(page, "Done");
	await clickButton(page, "Create operation");
	await clickButton(page, "Start operation");
	await clickButton(page, "Collected");
	await clickButton(page, `Mark ${PLATE} collected`);
	await findText(page, "Operation done").waitFor();
}

test("a vehicle goes from a new report to collected, and the admin sees it", async () => {
	const area = await preview.createTestArea();

	await createAndSubmitReport(await preview.openApp(area.agent));
	await approveReport(await preview.openApp(area.approver));
	await collectVehicle(await preview.openApp(area.operator));

	const adminPage = await preview.openApp(area.admin);
	await adminPage.getByRole("button", { name: new RegExp(`${PLATE}.*Collected`) }).waitFor();
	const [report] = (await area.admin.get("/reports")).reports;
	const history = await area.admin.get(`/reports/${report.id}/history`);
	assert.deepEqual(
		history.filter(({ diff }) => diff.status).map(({ diff }) => diff.status.to),
		["new", "inspected", "submitted", "approved", "scheduled", "collected"],
	);
});
