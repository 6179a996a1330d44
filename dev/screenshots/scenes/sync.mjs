import { drawWithMouse } from "../../../tests/support/mouseDrawing.mjs";
import { saveDrawingAs } from "../../../tests/support/savedDrawing.js";
import { delayRequests, disconnect, failRequests, reconnect } from "../deviceSteps.mjs";
import { fillField, pressExactButton, TOAST_DURATION_MS, waitForText } from "../pageSteps.mjs";
import { closeAsSecondAgent, createReportScene } from "../sceneFactories.mjs";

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

async function editSheet(page, { addsPhoto } = {}) {
	await pressExactButton(page, /^Vehicle sheet/);
	await fillField(page, "Model", "Focus");
	await fillField(page, "Notes (optional)", "Rear window broken, seats soaked by rain.");
	if (addsPhoto) await pressExactButton(page, "Gallery");
	await pressExactButton(page, "Save sheet");
}

async function saveDrawing(page) {
	await pressExactButton(page, /^Damage drawing/);
	await drawWithMouse(page, [
		[0.53, 0.32],
		[0.59, 0.36],
		[0.55, 0.39],
		[0.63, 0.38],
	]);
	await pressExactButton(page, "Save drawing");
	await page.getByText("1 mark", { exact: true }).waitFor();
}

async function openSync(page) {
	await pressExactButton(page, "Back");
	await page.getByRole("tab", { name: "Settings" }).click();
	await pressExactButton(page, /^Sync/);
}

async function queueVisit(page) {
	await disconnect(page);
	await editSheet(page, { addsPhoto: true });
	await saveDrawing(page);
}

async function causeSheetRefusal(page, fixtures) {
	await disconnect(page);
	await editSheet(page);
	await closeAsSecondAgent(fixtures);
	await reconnect(page);
	await waitForText(page, "Vehicle sheet was not accepted");
}

async function causeSheetConflict(page, { area, report }, { queuesSubmit } = {}) {
	await disconnect(page);
	await editSheet(page);
	if (queuesSubmit) await pressExactButton(page, "Submit for approval");
	const theirSheet = { ...report.sheet, condition: "wreck", valueBand: "none" };
	const { reportId, photoIds, updatedAt, updatedBy, ...fields } = theirSheet;
	await area.secondAgent.put(`/reports/${reportId}/sheet`, fields);
	await reconnect(page);
	await waitForText(page, "Updated by someone else");
}

function createSyncScene({ prepare, ...scene }) {
	return createReportScene({
		...scene,
		async prepare(page, fixtures) {
			await prepare(page, fixtures);
			await page.waitForTimeout(TOAST_DURATION_MS);
		},
	});
}

export const scenes = [
	{ name: "synced", prepare: openSync },
	{
		name: "offline",
		async prepare(page) {
			await disconnect(page);
			await openSync(page);
		},
	},
	{
		name: "syncing",
		async prepare(page) {
			await openSync(page);
			await delayRequests(page, { path: "/reports" });
			await pressExactButton(page, "Sync now");
		},
	},
	{
		name: "error",
		async prepare(page) {
			await openSync(page);
			await failRequests(page, { path: "/reports" });
			await pressExactButton(page, "Sync now");
			await waitForText(page, "The last sync failed");
		},
	},
	{
		name: "waiting",
		isMain: true,
		async prepare(page) {
			await queueVisit(page);
			await pressExactButton(page, /^Offence/);
			await fillField(page, "Motive", "Moss on the windscreen");
			await pressExactButton(page, "Back");
			await openSync(page);
		},
	},
	{
		name: "uploading",
		async prepare(page) {
			await queueVisit(page);
			await openSync(page);
			await delayRequests(page, { method: "POST", path: "/media" });
			await reconnect(page);
			await pressExactButton(page, /^Photo, Uploading/);
		},
	},
	{
		name: "retrying",
		async prepare(page) {
			await queueVisit(page);
			await openSync(page);
			await failRequests(page, { path: /sheet$/ });
			await reconnect(page);
			await pressExactButton(page, /^Damage drawing, /);
		},
	},
	{ name: "refused-alert", prepare: causeSheetRefusal },
	{
		name: "refused",
		isMain: true,
		async prepare(page, fixtures) {
			await causeSheetRefusal(page, fixtures);
			await openSync(page);
			await pressExactButton(page, "Vehicle sheet, Not accepted");
		},
	},
	{
		name: "discard",
		async prepare(page, fixtures) {
			await causeSheetRefusal(page, fixtures);
			await pressExactButton(page, "Discard: Vehicle sheet");
		},
	},
	{ name: "sheet-conflict", isMain: true, prepare: causeSheetConflict },
	{
		name: "conflict-alert",
		async prepare(page, fixtures) {
			await causeSheetConflict(page, fixtures, { queuesSubmit: true });
			await pressExactButton(page, "Back");
		},
	},
	{
		name: "drawing-conflict",
		isMain: true,
		async prepare(page, { area, report }) {
			await disconnect(page);
			await saveDrawing(page);
			await saveDrawingAs(area.secondAgent, report, THEIR_STROKES);
			await reconnect(page);
			await waitForText(page, "Updated by someone else");
		},
	},
].map(createSyncScene);
