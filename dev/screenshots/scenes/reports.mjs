import { signIn } from "../../../tests/support/preview.mjs";
import {
	callDevice,
	delayRequests,
	denyLocation,
	disconnect,
	failRequests,
} from "../deviceSteps.mjs";
import {
	fillField,
	pressExactButton,
	scrollToText,
	selectOption,
	waitForLoading,
	waitForText,
} from "../pageSteps.mjs";

const ARCHIVE_REQUEST = { path: "/archive" };
const REPORT_REQUEST = { method: "GET", path: /^\/reports\/[\da-f-]{36}$/ };

const waitForList = (page) => waitForText(page, "Synced");

async function search(page, query) {
	await waitForList(page);
	await fillField(page, "Search", query);
}

async function searchCollected(page) {
	await search(page, "Foundry");
	await selectOption(page, /^Collected/);
}

async function openArchivedReport(page) {
	await searchCollected(page);
	await waitForText(page, "From the archive");
	await pressExactButton(page, /Foundry Lane/);
}

async function openNewReport(page) {
	await pressExactButton(page, "New report");
	await page.getByLabel("Vehicle position").waitFor();
}

/** Returns a `getUser` for the agent of a new area, which `populate(area)` fills. */
function createAgentGetter(populate) {
	return async (preview) => {
		const area = await preview.createTestArea();
		await populate?.(area);
		return area.agent;
	};
}

async function createReportsAtOneSpot(area) {
	await area.createReport({ status: "inspected" });
	await area.createReport({
		address: "Foundry Lane, behind the old bus depot by the canal bridge",
	});
}

const listScenes = [
	{ name: "list", role: "agent", isMain: true, prepare: waitForList },
	{
		name: "list-rejected",
		role: "agent",
		prepare: (page) => selectOption(page, /^Rejected/),
	},
	{
		name: "list-due-for-recheck",
		role: "agent",
		prepare: (page) => selectOption(page, /^Due for recheck/),
	},
	{
		name: "list-unsent-work",
		isMain: true,
		getUser: createAgentGetter(createReportsAtOneSpot),
		async prepare(page) {
			await waitForList(page);
			await disconnect(page);
			await pressExactButton(page, /14 Foundry Lane/);
			await pressExactButton(page, "Submit for approval");
			await pressExactButton(page, "Back");
			await pressExactButton(page, /bus depot/);
			await pressExactButton(page, /^Vehicle sheet/);
			await pressExactButton(page, "Ford");
			await pressExactButton(page, "Back");
			await pressExactButton(page, "Back");
		},
	},
	{
		name: "list-empty",
		getUser: createAgentGetter(),
		prepare: (page) => waitForText(page, "No reports in your area"),
	},
	{
		name: "list-loading",
		async prepare(page, preview) {
			await delayRequests(page, { path: "/reports" });
			await signIn(page, (await preview.createTestArea()).agent);
			await waitForLoading(page);
		},
	},
	{
		name: "list-error",
		async prepare(page, preview) {
			await failRequests(page, { path: "/reports" });
			await signIn(page, (await preview.createTestArea()).agent);
			await waitForText(page, "Retry");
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
		name: "list-sort-location-denied",
		role: "agent",
		async prepare(page) {
			await denyLocation(page);
			await pressExactButton(page, /^Sort/);
			await selectOption(page, "Nearest first");
		},
	},
];

const archiveScenes = [
	{
		name: "archive",
		async prepare(page) {
			await searchCollected(page);
			await scrollToText(page, "From the archive");
		},
	},
	{
		name: "archive-searching",
		async prepare(page) {
			await delayRequests(page, ARCHIVE_REQUEST);
			await searchCollected(page);
			await waitForText(page, "Searching the archive");
		},
	},
	{
		name: "archive-error",
		async prepare(page) {
			await failRequests(page, ARCHIVE_REQUEST);
			await searchCollected(page);
			await waitForText(page, "Retry");
		},
	},
	{
		name: "archive-report-loading",
		async prepare(page) {
			await delayRequests(page, REPORT_REQUEST);
			await openArchivedReport(page);
			await waitForLoading(page);
		},
	},
	{
		name: "archive-report-error",
		async prepare(page) {
			await failRequests(page, REPORT_REQUEST);
			await openArchivedReport(page);
			await waitForText(page, "Retry");
		},
	},
].map((scene) => ({ role: "agent", ...scene }));

const mapScenes = [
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
			await pressExactButton(page, /, Inspected$/);
		},
	},
	{
		name: "map-same-spot",
		getUser: createAgentGetter(createReportsAtOneSpot),
		async prepare(page) {
			await selectOption(page, "Map");
			await pressExactButton(page, "2 reports");
		},
	},
	{
		name: "map-offline-no-results",
		role: "agent",
		async prepare(page) {
			await search(page, "zeppelin");
			await disconnect(page);
			await selectOption(page, "Map");
		},
	},
	{
		name: "map-location-denied",
		role: "agent",
		async prepare(page) {
			await denyLocation(page);
			await selectOption(page, "Map");
			await pressExactButton(page, "Show my location");
			await waitForText(page, "Open settings");
		},
	},
];

const newReportScenes = [
	{
		name: "new-report",
		isMain: true,
		getUser: createAgentGetter(createReportsAtOneSpot),
		prepare: openNewReport,
	},
	{
		name: "new-report-location-denied",
		async prepare(page) {
			await denyLocation(page);
			await pressExactButton(page, "New report");
			await waitForText(page, "Location is off");
		},
	},
	{
		name: "new-report-offline",
		async prepare(page) {
			await openNewReport(page);
			await disconnect(page);
		},
	},
	{
		name: "new-report-saving",
		async prepare(page) {
			await openNewReport(page);
			await delayRequests(page, { method: "POST", path: "/reports" });
			await pressExactButton(page, "Create report");
		},
	},
	{
		name: "new-report-created",
		async prepare(page) {
			await openNewReport(page);
			await pressExactButton(page, "Create report");
			await waitForText(page, "Report created");
		},
	},
	{
		name: "new-report-outside-area",
		async prepare(page) {
			await callDevice(page, "setPosition", { lat: 51, lng: 0 });
			await openNewReport(page);
			await pressExactButton(page, "Create report");
			await waitForText(page, "Outside your intervention area");
		},
	},
].map((scene) => ({ getUser: createAgentGetter(), ...scene }));

export const scenes = [...listScenes, ...archiveScenes, ...mapScenes, ...newReportScenes];
