import { delayRequests, disconnect, failRequests } from "../deviceSteps.mjs";
import { openTab, pressButton } from "../pageSteps.mjs";
import { createAreaScene, createFirstSyncScenes } from "../sceneFactories.mjs";

const UPDATE_REQUEST = { method: "PATCH", path: "^/operations/" };
const HOLD = { reasonCode: "reported_stolen", note: "The police will recover it" };

const openList = (page) => openTab(page, "Operations");

async function openOperation(page, statusLabel = /In progress/) {
	await openList(page);
	await pressButton(page, statusLabel);
}

async function openNewForm(page) {
	await openList(page);
	await pressButton(page, "New operation");
}

async function openPicker(page) {
	await openNewForm(page);
	await pressButton(page, "Choose vehicles");
	for (const index of [2, 0, 1]) await page.getByRole("checkbox").nth(index).click();
}

async function recordOutcome(page, outcomeLabel) {
	await pressButton(page, outcomeLabel);
	await pressButton(page, /^Mark /);
	await page.getByRole("button", { name: /^Mark / }).waitFor({ state: "detached" });
}

async function holdFirstStop(page, { area, reports }) {
	await area.agent.post(`/reports/${reports[0].id}/hold`, HOLD);
	await page.getByRole("heading", { name: "Do not collect" }).waitFor();
}

async function createStartedOperation(area) {
	const reports = [
		await area.createReport({ status: "approved" }),
		await area.createReport({
			status: "approved",
			address: "88 Alder Road",
			lng: area.center.lng + 0.004,
			sheet: { plate: "YP57-OAC" },
		}),
	];
	return { reports, operation: await area.createOperation({ reports, status: "in_progress" }) };
}

function createDemoScene(name, prepare, { isMain } = {}) {
	return { name, role: "operator", isMain, prepare };
}

/** A scene in a new area, whose `prepare` starts on an operation in progress and may change it. */
function createCrewScene(name, prepare) {
	return createAreaScene({
		name,
		role: "operator",
		arrange: createStartedOperation,
		async prepare(page, fixture) {
			await openOperation(page);
			await prepare(page, fixture);
		},
	});
}

const listScenes = [
	createDemoScene("list", openList, { isMain: true }),
	...createFirstSyncScenes("operator", "Operations"),
	createAreaScene({ name: "empty", role: "operator", prepare: openList }),
];

const planningScenes = [
	createDemoScene("form-errors", async (page) => {
		await openNewForm(page);
		await page.getByRole("button", { name: "Truck 1" }).waitFor();
		await pressButton(page, "Create operation");
	}),
	createDemoScene("picker-list", openPicker, { isMain: true }),
	createDemoScene("picker-no-results", async (page) => {
		await openPicker(page);
		await page.getByPlaceholder("Plate or street").last().fill("ZZ99");
	}),
	createDemoScene("picker-map", async (page) => {
		await openPicker(page);
		await page.getByRole("radio", { name: "Map" }).last().click();
	}),
	createAreaScene({
		name: "picker-empty",
		role: "operator",
		async prepare(page) {
			await openNewForm(page);
			await pressButton(page, "Choose vehicles");
		},
	}),
	createDemoScene(
		"form",
		async (page) => {
			await openPicker(page);
			await pressButton(page, /^Done$/);
			await pressButton(page, /^Truck 1$/);
			await pressButton(page, "Shortest order");
		},
		{ isMain: true },
	),
	createCrewScene("form-offline", async (page) => {
		await pressButton(page, "Edit operation");
		await disconnect(page);
	}),
	createCrewScene("form-saving", async (page) => {
		await delayRequests(page, UPDATE_REQUEST);
		await pressButton(page, "Edit operation");
		await pressButton(page, "Save operation");
	}),
	createCrewScene("form-ended", async (page, { area, operation }) => {
		await pressButton(page, "Edit operation");
		const cancellation = { status: "cancelled", version: operation.version };
		await area.operator.patch(`/operations/${operation.id}`, cancellation);
		await pressButton(page, "I understand");
	}),
	createCrewScene("conflict", async (page, { area, reports, operation }) => {
		await pressButton(page, "Edit operation");
		await page.getByLabel("Truck", { exact: true }).fill("Crane 1");
		const reportIds = reports.map(({ id }) => id).reverse();
		await area.operator.patch(`/operations/${operation.id}`, {
			reportIds,
			version: operation.version,
		});
		await pressButton(page, "Save operation");
		await page.getByText("Updated by someone else").waitFor();
	}),
	createDemoScene("add-to-operation", async (page) => {
		await page.getByRole("radio", { name: /^Approved/ }).click();
		await page
			.getByRole("button", { name: /Approved/ })
			.filter({ hasNotText: "On hold" })
			.first()
			.click();
		await pressButton(page, "Add to operation");
		await page.getByRole("radio", { name: /–/ }).first().click();
	}),
	createAreaScene({
		name: "add-to-operation-empty",
		role: "operator",
		arrange: (area) => area.createReport({ status: "approved" }),
		async prepare(page) {
			await pressButton(page, /14 Foundry Lane/);
			await pressButton(page, "Add to operation");
		},
	}),
];

const crewScenes = [
	createDemoScene("detail", (page) => openOperation(page), { isMain: true }),
	createDemoScene("detail-stops", async (page) => {
		await openOperation(page, /Planned/);
		await page.getByRole("button", { name: "Cancel operation" }).scrollIntoViewIfNeeded();
	}),
	createDemoScene("stop-actions", async (page) => {
		await openOperation(page, /Planned/);
		await pressButton(page, /^Stop 2,/);
	}),
	createCrewScene("location-denied", async (page) => {
		await page.evaluate(() => window.fakeDevice.setPermission("location", "denied"));
		await page.reload();
		await openOperation(page);
		await pressButton(page, "Shortest order");
		await page.getByText("Location is off").waitFor();
	}),
	createCrewScene("cancel-error", async (page) => {
		await failRequests(page, UPDATE_REQUEST);
		await pressButton(page, "Cancel operation");
		await pressButton(page, "Yes, cancel it");
		await page.getByText(/not responding/).waitFor();
	}),
	createDemoScene(
		"collected",
		async (page) => {
			await openOperation(page);
			await pressButton(page, /^Collected$/);
		},
		{ isMain: true },
	),
	createCrewScene("not-found", (page) => pressButton(page, /^Not found$/)),
	createCrewScene("could-not-collect", async (page) => {
		await pressButton(page, /^Could not collect$/);
		await pressButton(page, /^Leave /);
	}),
	createCrewScene("offline-outcome", async (page) => {
		await disconnect(page);
		await recordOutcome(page, /^Not found$/);
	}),
	createCrewScene("offline-summary", async (page) => {
		await disconnect(page);
		await recordOutcome(page, /^Collected$/);
		await recordOutcome(page, /^Not found$/);
	}),
	createDemoScene("summary", async (page) => {
		await openList(page);
		await page.getByRole("radio", { name: "Finished" }).click();
		await pressButton(page, /Done/);
	}),
	createCrewScene("hold-alert", holdFirstStop),
	createCrewScene("held-confirmation", async (page, fixture) => {
		await pressButton(page, /^Collected$/);
		await holdFirstStop(page, fixture);
		await pressButton(page, "I understand");
	}),
	createCrewScene("withdrawn-stop", async (page, fixture) => {
		await holdFirstStop(page, fixture);
		await pressButton(page, "I understand");
		const { area, reports } = fixture;
		const { version } = await area.getReport(reports[0]);
		const withdrawal = { note: "The vehicle is stolen", version };
		await area.approver.post(`/reports/${reports[0].id}/withdraw-approval`, withdrawal);
		await pressButton(page, /^Report no longer available/);
	}),
];

export const scenes = [...listScenes, ...planningScenes, ...crewScenes];
