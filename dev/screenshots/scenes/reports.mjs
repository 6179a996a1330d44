import { signIn } from "../../../tests/support/preview.mjs";

const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const selectOption = (page, name) => page.getByRole("radio", { name }).click();
const scrollToText = (page, text) =>
	page
		.getByText(text)
		.first()
		.evaluate((element) => element.scrollIntoView());
const waitForList = (page) => page.getByText("Synced").first().waitFor();
const disconnect = (page) => page.evaluate(() => window.fakeDevice.setConnected(false));

async function openFirstReport(page, filterLabel) {
	await selectOption(page, new RegExp(`^${filterLabel} [1-9]`));
	const rows = page.getByRole("button", { name: /Synced/ });
	const unheldRows = rows.filter({ hasNotText: "On hold" });
	await (filterLabel === "On hold" ? rows : unheldRows).first().click();
	await page.getByRole("button", { name: "Full history" }).waitFor();
}

async function openMenuAction(page, filterLabel, actionLabel) {
	await openFirstReport(page, filterLabel);
	await pressButton(page, "More actions");
	await page.getByRole("dialog").getByRole("button", { name: actionLabel }).click();
}

async function search(page, query) {
	await waitForList(page);
	await page.getByLabel("Search", { exact: true }).fill(query);
}

/** Returns a `getUser` for a new area, which `populate(area)` fills. */
function inTestArea(role, populate) {
	return async (preview) => {
		const area = await preview.createTestArea();
		await populate?.(area);
		return area[role];
	};
}

async function createTwoAtOneSpot(area) {
	await area.createReport({ status: "inspected" });
	await area.createReport({
		address: "Foundry Lane, behind the old bus depot by the canal bridge",
	});
}

async function createHeldReport(area) {
	const report = await area.createReport({ status: "approved" });
	const hold = { reasonCode: "owner_objection", note: "The owner rang and says it is insured." };
	return area.agent.post(`/reports/${report.id}/hold`, hold);
}

export const scenes = [
	{ name: "list", role: "agent", isMain: true, prepare: waitForList },
	{
		name: "list-empty",
		getUser: inTestArea("agent"),
		prepare: (page) => page.getByText("No reports in your area").waitFor(),
	},
	{
		name: "list-loading",
		async prepare(page, preview) {
			await page.evaluate(() => window.fakeDevice.delayRequests({ path: "/reports" }));
			await signIn(page, (await preview.createTestArea()).agent);
			await page.getByLabel("Loading").waitFor();
		},
	},
	{
		name: "list-error",
		async prepare(page, preview) {
			await page.evaluate(() =>
				window.fakeDevice.stubResponses(
					{ path: "/reports", count: 100 },
					{ status: 503, body: {} },
				),
			);
			await signIn(page, (await preview.createTestArea()).agent);
			await page.getByRole("button", { name: "Retry" }).waitFor();
		},
	},
	{
		name: "detail-no-longer-available",
		async prepare(page, preview) {
			const area = await preview.createTestArea();
			const report = await createHeldReport(area);
			await signIn(page, area.operator);
			await openFirstReport(page, "On hold");
			await area.approver.post(`/reports/${report.id}/withdraw-approval`, { note: "Insured" });
			await page.getByText("This report is no longer available").waitFor();
		},
	},
	{
		name: "list-offline-no-results",
		role: "agent",
		async prepare(page) {
			await search(page, "zeppelin");
			await disconnect(page);
		},
	},
	{
		name: "list-archive",
		role: "agent",
		async prepare(page) {
			await search(page, "Foundry");
			await selectOption(page, /^Collected/);
			await scrollToText(page, "From the archive");
		},
	},
	{
		name: "list-sort-location-denied",
		role: "agent",
		async prepare(page) {
			await page.evaluate(() => window.fakeDevice.setPermission("location", "denied"));
			await page.reload();
			await pressButton(page, /^Sort/);
			await selectOption(page, "Nearest first");
		},
	},
	{
		name: "map",
		role: "agent",
		async prepare(page) {
			await waitForList(page);
			await selectOption(page, "Map");
		},
	},
	{
		name: "map-selection",
		role: "agent",
		isMain: true,
		async prepare(page) {
			await selectOption(page, /^Inspected [1-9]/);
			await selectOption(page, "Map");
			await pressButton(page, /, Inspected$/);
		},
	},
	{
		name: "map-same-spot",
		getUser: inTestArea("agent", createTwoAtOneSpot),
		async prepare(page) {
			await selectOption(page, "Map");
			await pressButton(page, "2 reports");
		},
	},
	{
		name: "new-report",
		isMain: true,
		getUser: inTestArea("agent", createTwoAtOneSpot),
		prepare: (page) => pressButton(page, "New report"),
	},
	{
		name: "new-report-outside-area",
		role: "agent",
		async prepare(page) {
			await page.evaluate(() => window.fakeDevice.setPosition({ lat: 51, lng: 0 }));
			await pressButton(page, "New report");
			await page.getByLabel("Vehicle position").waitFor();
			await pressButton(page, "Create report");
			await page.getByText("Outside your intervention area").waitFor();
		},
	},
	{
		name: "detail",
		role: "agent",
		isMain: true,
		prepare: (page) => openFirstReport(page, "Inspected"),
	},
	{
		name: "detail-resident",
		role: "agent",
		async prepare(page) {
			await openFirstReport(page, "Due for recheck");
			await scrollToText(page, "Notice period");
		},
	},
	{
		name: "detail-duplicate",
		getUser: inTestArea("agent", createTwoAtOneSpot),
		async prepare(page) {
			await openFirstReport(page, "New");
			await scrollToText(page, "Possibly the same vehicle");
		},
	},
	{
		name: "detail-waiting-to-send",
		getUser: inTestArea("agent", createTwoAtOneSpot),
		async prepare(page) {
			await openFirstReport(page, "Inspected");
			await disconnect(page);
			await pressButton(page, "Submit for approval");
		},
	},
	{
		name: "detail-held",
		getUser: inTestArea("approver", createHeldReport),
		prepare: (page) => openFirstReport(page, "On hold"),
	},
	{
		name: "detail-operator",
		role: "operator",
		prepare: (page) => openFirstReport(page, "Collected"),
	},
	{
		name: "menu",
		role: "agent",
		async prepare(page) {
			await openFirstReport(page, "New");
			await pressButton(page, "More actions");
		},
	},
	{
		name: "close",
		role: "agent",
		isMain: true,
		async prepare(page) {
			await openFirstReport(page, "Inspected");
			await pressButton(page, "Close report");
			await selectOption(page, "Vehicle not there");
		},
	},
	{
		name: "hold",
		role: "agent",
		prepare: (page) => openMenuAction(page, "Scheduled", "Put on hold"),
	},
	{
		name: "release-hold",
		getUser: inTestArea("approver", createHeldReport),
		async prepare(page) {
			await openFirstReport(page, "On hold");
			await pressButton(page, "Release hold");
		},
	},
	{
		name: "withdraw-approval",
		getUser: inTestArea("approver", createHeldReport),
		prepare: (page) => openMenuAction(page, "On hold", "Withdraw approval"),
	},
	{
		name: "correct-position",
		role: "agent",
		prepare: (page) => openMenuAction(page, "New", "Correct position"),
	},
	{
		name: "history",
		role: "agent",
		isMain: true,
		prepare: (page) => openMenuAction(page, "Collected", "History"),
	},
];
