import { drawWithMouse } from "../../../tests/support/mouseDrawing.mjs";
import { saveDrawingAs } from "../../../tests/support/savedDrawing.js";

const TOAST_DURATION_MS = 2000;
const THEIR_STROKES = [
	{
		color: "#1A6BFF",
		width: 20,
		points: [
			[0.57, 0.88],
			[0.65, 0.86],
			[0.69, 0.8],
		],
	},
];

const pressButton = (page, name) => page.getByRole("button", { name }).last().click();

function setConnected(page, isConnected) {
	return page.evaluate((value) => window.fakeDevice.setConnected(value), isConnected);
}

async function openReportOffline(page, report) {
	await pressButton(page, new RegExp(report.address));
	await setConnected(page, false);
}

async function editSheet(page, { addsPhoto } = {}) {
	await pressButton(page, /^Vehicle sheet/);
	await page.getByLabel("Model", { exact: true }).fill("Focus");
	await page.getByLabel("Notes (optional)").fill("Rear window broken, seats soaked by rain.");
	if (addsPhoto) await pressButton(page, "Gallery");
	await pressButton(page, "Save sheet");
}

async function saveDrawing(page) {
	await pressButton(page, /^Damage drawing/);
	await drawWithMouse(page, [
		[0.53, 0.32],
		[0.59, 0.36],
		[0.55, 0.39],
		[0.63, 0.38],
	]);
	await pressButton(page, "Save drawing");
	await page.getByText("1 mark", { exact: true }).waitFor();
}

async function openSync(page) {
	await page.getByRole("tab", { name: "Settings" }).click();
	await pressButton(page, /^Sync/);
}

async function leaveReportForSync(page) {
	await pressButton(page, "Back");
	await openSync(page);
}

async function queueVisit(page, report) {
	await openReportOffline(page, report);
	await editSheet(page, { addsPhoto: true });
	await saveDrawing(page);
}

async function refuseSheet(page, { area, report }) {
	await openReportOffline(page, report);
	await editSheet(page);
	await area.secondAgent.post(`/reports/${report.id}/close`, { reasonCode: "vehicle_absent" });
	await setConnected(page, true);
	await page.getByText("Vehicle sheet was not accepted").waitFor();
}

async function causeSheetConflict(page, { area, report }) {
	await openReportOffline(page, report);
	await editSheet(page);
	const theirSheet = { ...report.sheet, condition: "wreck", valueBand: "none" };
	const { reportId, photoIds, updatedAt, updatedBy, ...fields } = theirSheet;
	await area.secondAgent.put(`/reports/${reportId}/sheet`, fields);
	await setConnected(page, true);
	await page.getByText("Updated by someone else").waitFor();
}

function createScene(name, prepareScene, { isMain } = {}) {
	let area, report;
	return {
		name,
		isMain,
		async getUser(preview) {
			area = await preview.createTestArea();
			report = await area.createReport({ status: "inspected" });
			return area.agent;
		},
		async prepare(page) {
			await prepareScene(page, { area, report });
			await page.waitForTimeout(TOAST_DURATION_MS);
		},
	};
}

export const scenes = [
	createScene("synced", openSync),
	createScene(
		"waiting",
		async (page, { report }) => {
			await queueVisit(page, report);
			await pressButton(page, /^Offence/);
			await page.getByLabel("Motive", { exact: true }).fill("Moss on the windscreen");
			await pressButton(page, "Back");
			await leaveReportForSync(page);
		},
		{ isMain: true },
	),
	createScene("uploading", async (page, { report }) => {
		await queueVisit(page, report);
		await leaveReportForSync(page);
		await page.evaluate(
			() => void window.fakeDevice.delayRequests({ method: "POST", path: "/media" }),
		);
		await setConnected(page, true);
		await pressButton(page, /^Photo, Uploading/);
	}),
	createScene("retrying", async (page, { report }) => {
		await queueVisit(page, report);
		await leaveReportForSync(page);
		await page.evaluate(
			() =>
				void window.fakeDevice.stubResponses(
					{ path: /sheet$/, count: 99 },
					{ status: 503, body: {} },
				),
		);
		await setConnected(page, true);
		await pressButton(page, /^Damage drawing, /);
	}),
	createScene("refused-alert", refuseSheet),
	createScene(
		"refused",
		async (page, fixtures) => {
			await refuseSheet(page, fixtures);
			await leaveReportForSync(page);
			await pressButton(page, "Vehicle sheet, Not accepted");
		},
		{ isMain: true },
	),
	createScene("discard", async (page, fixtures) => {
		await refuseSheet(page, fixtures);
		await pressButton(page, "Discard: Vehicle sheet");
	}),
	createScene("sheet-conflict", causeSheetConflict, { isMain: true }),
	createScene("conflict-alert", async (page, fixtures) => {
		await causeSheetConflict(page, fixtures);
		await pressButton(page, "Back");
	}),
	createScene(
		"drawing-conflict",
		async (page, { area, report }) => {
			await openReportOffline(page, report);
			await saveDrawing(page);
			await saveDrawingAs(area.secondAgent, report, THEIR_STROKES);
			await setConnected(page, true);
			await page.getByText("Updated by someone else").waitFor();
		},
		{ isMain: true },
	),
];
