const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const openList = (page) => page.getByRole("tab", { name: "Operations" }).click();
const goOffline = (page) => page.evaluate(() => window.fakeDevice.setConnected(false));

async function openOperation(page, statusLabel = /In progress/) {
	await openList(page);
	await pressButton(page, statusLabel);
}

async function openPicker(page) {
	await openList(page);
	await pressButton(page, "New operation");
	await pressButton(page, "Choose vehicles");
	for (const index of [2, 0, 1]) await page.getByRole("checkbox").nth(index).click();
}

function createDemoScene(name, prepare, isMain) {
	return { name, role: "operator", isMain, prepare };
}

/** A scene on a new area with one operation in progress, which `prepare` may change. */
function createPrivateScene(name, prepare) {
	let fixture;
	return {
		name,
		async getUser(preview) {
			const area = await preview.createTestArea();
			const reports = [
				await area.createReport({ status: "approved" }),
				await area.createReport({
					status: "approved",
					address: "88 Alder Road",
					lng: area.center.lng + 0.004,
					sheet: { plate: "YP57-OAC" },
				}),
			];
			const operation = await area.createOperation({ reports, status: "in_progress" });
			fixture = { area, reports, operation };
			return area.operator;
		},
		async prepare(page) {
			await openOperation(page);
			await prepare(page, fixture);
		},
	};
}

async function holdFirstStop(page, { area, reports }) {
	const hold = { reasonCode: "reported_stolen", note: "The police will recover it" };
	await area.agent.post(`/reports/${reports[0].id}/hold`, hold);
	await page.getByRole("heading", { name: "Do not collect" }).waitFor();
}

export const scenes = [
	createDemoScene("list", openList, true),
	createDemoScene("detail", (page) => openOperation(page), true),
	createDemoScene("detail-stops", async (page) => {
		await openOperation(page, /Planned/);
		await page.getByRole("button", { name: "Cancel operation" }).scrollIntoViewIfNeeded();
	}),
	createDemoScene("stop-actions", async (page) => {
		await openOperation(page, /Planned/);
		await pressButton(page, /^Stop 2,/);
	}),
	createDemoScene("summary", async (page) => {
		await openList(page);
		await page.getByRole("radio", { name: "Finished" }).click();
		await pressButton(page, /Done/);
	}),
	createDemoScene("collected", async (page) => {
		await openOperation(page);
		await pressButton(page, /^Collected$/);
	}),
	createDemoScene("could-not-collect", async (page) => {
		await openOperation(page);
		await pressButton(page, /^Could not collect$/);
		await pressButton(page, /^Leave /);
	}),
	createDemoScene("offline-outcome", async (page) => {
		await openOperation(page);
		await goOffline(page);
		await pressButton(page, /^Not found$/);
		await pressButton(page, /^Mark /);
		await page.getByRole("button", { name: "Cancel operation" }).scrollIntoViewIfNeeded();
	}),
	createDemoScene("picker-list", openPicker),
	createDemoScene("picker-map", async (page) => {
		await openPicker(page);
		await page.getByRole("radio", { name: "Map" }).last().click();
	}),
	createDemoScene(
		"form",
		async (page) => {
			await openPicker(page);
			await pressButton(page, /^Done$/);
			await page.getByLabel("Truck").fill("Flatbed 4");
			await pressButton(page, "Shortest order");
		},
		true,
	),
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
	{
		name: "empty",
		getUser: async (preview) => (await preview.createTestArea()).operator,
		prepare: openList,
	},
	createPrivateScene("hold-alert", holdFirstStop),
	createPrivateScene("held-confirmation", async (page, fixture) => {
		await pressButton(page, /^Collected$/);
		await holdFirstStop(page, fixture);
		await pressButton(page, "I understand");
	}),
	createPrivateScene("conflict", async (page, { area, reports, operation }) => {
		await pressButton(page, "Edit operation");
		await page.getByLabel("Truck").fill("Crane 1");
		const reportIds = reports.map(({ id }) => id).reverse();
		await area.operator.patch(`/operations/${operation.id}`, {
			reportIds,
			version: operation.version,
		});
		await pressButton(page, "Save operation");
		await page.getByText("Updated by someone else").waitFor();
	}),
];
