const INSPECTED_ADDRESS = "14 Foundry Lane";
const NEW_ADDRESS = "15 Foundry Lane";
const NOTICED_ADDRESS = "9 Gasworks Lane";

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).last().click();
const callDevice = (page, method, ...args) =>
	page.evaluate(([name, values]) => window.fakeDevice[name](...values), [method, args]);
const scrollTo = (page, text) =>
	page
		.getByText(text, { exact: true })
		.last()
		.evaluate((element) => element.scrollIntoView({ block: "center" }));

async function openReport(page, address) {
	await page.getByLabel("Search", { exact: true }).fill(address);
	await page.getByText(address, { exact: true }).first().click();
}

async function openSheet(page, address = INSPECTED_ADDRESS) {
	await openReport(page, address);
	await pressButton(page, /^Vehicle sheet/);
}

async function openCamera(page) {
	await openSheet(page);
	await callDevice(page, "setConnected", false);
	await pressButton(page, "Camera");
}

async function openNewOffence(page) {
	await openReport(page, NEW_ADDRESS);
	await pressButton(page, /^Offence/);
}

async function openViewer(page) {
	await openSheet(page);
	await pressButton(page, "Photo 2");
}

const agentScenes = [
	{ name: "sheet", isMain: true, prepare: (page) => openSheet(page) },
	{
		name: "sheet-end",
		isMain: true,
		async prepare(page) {
			await openSheet(page);
			await page.getByRole("checkbox", { name: "Low clearance" }).click();
			await page.getByLabel("VIN (optional)").fill("WF0?");
			await pressButton(page, "Save sheet");
		},
	},
	{
		name: "sheet-missing",
		isMain: true,
		async prepare(page) {
			await openReport(page, NEW_ADDRESS);
			await pressButton(page, "Submit for approval");
		},
	},
	{
		name: "sheet-offline",
		async prepare(page) {
			await openSheet(page, NEW_ADDRESS);
			await callDevice(page, "setConnected", false);
			const selection = [{}, { kind: "video" }, { kind: "video", durationSeconds: 45 }];
			await callDevice(page, "setNextGalleryResult", selection);
			await pressButton(page, "Gallery");
			await pressButton(page, "Ford");
		},
	},
	{
		name: "sheet-storage-full",
		async prepare(page) {
			await openSheet(page);
			await callDevice(page, "setStorageFailure", true);
			await page.getByLabel("Model", { exact: true }).fill("Focus");
			await pressButton(page, "Save sheet");
		},
	},
	{
		name: "camera",
		isMain: true,
		async prepare(page) {
			await openCamera(page);
			await pressButton(page, "Take photo");
			await pressButton(page, "Turn torch on");
		},
	},
	{
		name: "camera-muted",
		async prepare(page) {
			await callDevice(page, "setPermission", "microphone", "denied");
			await openCamera(page);
			await page.getByRole("radio", { name: "Video" }).click();
		},
	},
	{
		name: "camera-recording",
		async prepare(page) {
			await openCamera(page);
			await page.getByRole("radio", { name: "Video" }).click();
			await pressButton(page, "Start recording");
		},
	},
	{
		name: "camera-denied",
		async prepare(page) {
			await callDevice(page, "setPermission", "camera", "denied");
			await openCamera(page);
		},
	},
	{ name: "viewer", isMain: true, prepare: openViewer },
	{
		name: "viewer-delete",
		async prepare(page) {
			await openViewer(page);
			await pressButton(page, "Delete photo");
		},
	},
	{
		name: "offence-far",
		isMain: true,
		async prepare(page) {
			await openNewOffence(page);
			await scrollTo(page, "Use my position anyway");
		},
	},
	{
		name: "offence-location-denied",
		async prepare(page) {
			await callDevice(page, "setPermission", "location", "denied");
			await page.reload();
			await openNewOffence(page);
			await scrollTo(page, "Open settings");
		},
	},
	{
		name: "notice",
		isMain: true,
		async prepare(page) {
			await openReport(page, NEW_ADDRESS);
			await pressButton(page, /^Notice · /);
		},
	},
	{
		name: "notice-photo",
		async prepare(page) {
			await openReport(page, NOTICED_ADDRESS);
			await pressButton(page, /^Notice · /);
			await pressButton(page, "Gallery");
		},
	},
	{
		name: "recheck",
		isMain: true,
		async prepare(page) {
			await openReport(page, NOTICED_ADDRESS);
			await pressButton(page, /^Recheck · /);
		},
	},
	{
		name: "evidence",
		isMain: true,
		async prepare(page) {
			await openReport(page, "31 Albion Street");
			await pressButton(page, /^Recheck · /);
			await pressButton(page, /^Compare with the inspection/);
		},
	},
].map((scene) => ({ role: "agent", ...scene }));

/** A scene in an area of its own, with one inspected report at the phone's position. */
function createPrivateScene({ prepare, ...scene }) {
	let area;
	let report;
	return {
		...scene,
		async getUser(preview) {
			area = await preview.createTestArea();
			report = await area.createReport({ status: "inspected", address: INSPECTED_ADDRESS });
			return area.agent;
		},
		prepare: (page) => prepare(page, { area, report }),
	};
}

export const scenes = [
	...agentScenes,
	createPrivateScene({
		name: "offence",
		isMain: true,
		async prepare(page) {
			await openReport(page, INSPECTED_ADDRESS);
			await pressButton(page, "Add another offence");
			await page.getByLabel("Motive").fill("Two flat tyres and a broken rear window.");
			await page.getByRole("checkbox", { name: "On pavement" }).click();
		},
	}),
	createPrivateScene({
		name: "sheet-read-only",
		async prepare(page, { area, report }) {
			await openSheet(page);
			await page.getByLabel("Model", { exact: true }).fill("Focus");
			await area.secondAgent.post(`/reports/${report.id}/submit`, {});
			await page.getByText(/now marked as submitted/).waitFor();
		},
	}),
];
