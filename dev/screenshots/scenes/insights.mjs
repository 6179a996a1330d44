import { delayRequests, disconnect, failRequests } from "../deviceSteps.mjs";
import { openTab, pressButton } from "../pageSteps.mjs";
import { createAreaScene } from "../sceneFactories.mjs";

const INSIGHTS_REQUEST = { path: "^/insights$" };
const ARCHIVE_REQUEST = { path: "archive" };
const EXPORT_REQUEST = { path: "^/exports/" };

async function openInsights(page) {
	await openTab(page, "Insights");
	await page.getByText("Open by status").waitFor();
}

async function openReportList(page) {
	await openInsights(page);
	await pressButton(page, /^Inspected: /);
}

async function openExport(page) {
	await openInsights(page);
	await pressButton(page, "Export");
}

function createDemoScene(name, prepare, { isMain } = {}) {
	return { name, role: "agent", isMain, prepare };
}

export const scenes = [
	createDemoScene("overview", openInsights, { isMain: true }),
	createDemoScene(
		"weeks",
		async (page) => {
			await openInsights(page);
			await pressButton(page, "Previous week");
			await page.getByText(/^Medians run/).scrollIntoViewIfNeeded();
		},
		{ isMain: true },
	),
	createDemoScene("loading", async (page) => {
		await delayRequests(page, INSIGHTS_REQUEST);
		await openTab(page, "Insights");
	}),
	createDemoScene("load-error", async (page) => {
		await failRequests(page, INSIGHTS_REQUEST);
		await openTab(page, "Insights");
		await page.getByText("Couldn't load the figures").waitFor();
	}),
	createAreaScene({
		name: "empty",
		role: "agent",
		async prepare(page) {
			await openTab(page, "Insights");
			await page.getByText("Nothing to chart yet").waitFor();
		},
	}),
	createDemoScene("offline", async (page) => {
		await openInsights(page);
		await disconnect(page);
	}),
	createDemoScene("report-list", async (page) => {
		await openReportList(page);
		await page.getByRole("heading", { name: /^\d+ reports$/ }).waitFor();
	}),
	createDemoScene("report-list-loading", async (page) => {
		await delayRequests(page, ARCHIVE_REQUEST);
		await openReportList(page);
	}),
	createDemoScene("report-list-error", async (page) => {
		await failRequests(page, ARCHIVE_REQUEST);
		await openReportList(page);
		await page.getByText("Couldn't load these reports").waitFor();
	}),
	createDemoScene("export", openExport, { isMain: true }),
	createDemoScene("export-saving", async (page) => {
		await delayRequests(page, EXPORT_REQUEST);
		await openExport(page);
		await pressButton(page, "Share spreadsheet");
	}),
	createDemoScene("export-error", async (page) => {
		await failRequests(page, EXPORT_REQUEST);
		await openExport(page);
		await pressButton(page, "Share spreadsheet");
		await page.getByText(/not responding/).waitFor();
	}),
	createDemoScene("export-offline", async (page) => {
		await openExport(page);
		await disconnect(page);
	}),
];
