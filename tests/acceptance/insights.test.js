import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressLabel, renderSignedInApp } from "../support/renderApp";
import { createTestArea } from "../support/testArea";

let area;

beforeAll(async () => {
	area = await createTestArea();
	await area.createReport({ address: "1 Dock Road" });
	await area.createReport({ address: "2 Dock Road" });
	await area.createReport({ address: "3 Tanners Row", status: "submitted" });
	await area.createReport({ address: "88 Alder Road", status: "collected" });
	await area.createReport({ address: "5 Quarry Close", status: "closed_invalid" });
}, 60000);

async function openInsights(user = area.agent) {
	const device = await renderSignedInApp(user);
	await pressLabel("Insights");
	return device;
}

async function waitForSharedFile(device) {
	await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
	return device.sharedFiles[0];
}

test("the figures are those of the area's reports", async () => {
	await openInsights();

	for (const label of [
		"3 Open reports",
		"1 Collected in 12 weeks",
		"0 days Median to removal",
		"New: 2 reports",
		"Submitted: 1 report",
		"0–6 days: 3 reports",
		"Reported: 5 reports",
		"Collected: 1 report",
		"Not found: 0 reports",
		"Closed: 1 report",
	]) {
		expect(await screen.findByLabelText(label)).toBeOnTheScreen();
	}
});

test.each([
	["New: 2 reports", ["2 Dock Road", "1 Dock Road"]],
	["0–6 days: 3 reports", ["3 Tanners Row", "2 Dock Road", "1 Dock Road"]],
	["Collected: 1 report", ["88 Alder Road"]],
])("the bar %s opens exactly its reports", async (label, expectedAddresses) => {
	await openInsights();

	await pressLabel(label);

	await screen.findByText(label.split(": ")[1]);
	const addresses = screen.getAllByText(/^\d+ \w+ (Road|Row|Close)$/);
	expect(addresses.map((text) => text.props.children)).toEqual(expectedAddresses);
});

test("a new report changes the figures while they are open", async () => {
	const emptyArea = await createTestArea();
	await openInsights(emptyArea.agent);
	await screen.findByText("Nothing to chart yet");

	await emptyArea.createReport();

	expect(await screen.findByLabelText("1 Open reports")).toBeOnTheScreen();
});

test("the figures load by themselves when the connection returns", async () => {
	const device = await renderSignedInApp(area.agent);
	await device.setConnected(false);
	await pressLabel("Insights");
	await screen.findByText("Couldn't load the figures");

	await device.setConnected(true);

	expect(await screen.findByLabelText("3 Open reports")).toBeOnTheScreen();
});

test.each([
	["Last 30 days", 5],
	["Last month", 0],
])("the CSV export of %s is shared with %i rows", async (presetLabel, expectedRowCount) => {
	const device = await openInsights();

	await pressButton("Export");
	await pressLabel(presetLabel);
	await pressButton("Share spreadsheet");

	const { mimeType, blob } = await waitForSharedFile(device);
	const [, ...rows] = (await blob.text()).trim().split("\n");
	expect(mimeType).toBe("text/csv");
	expect(rows).toHaveLength(expectedRowCount);
});

test("a report's case file is shared as a PDF", async () => {
	const device = await renderSignedInApp(area.agent);

	await pressButton(/3 Tanners Row/);
	await pressButton("More actions");
	await pressButton(/Share case file/);

	const { uri, blob } = await waitForSharedFile(device);
	expect(uri).toMatch(/case-[\d-]+\.pdf$/);
	expect(await blob.text()).toMatch(/^%PDF-/);
});
