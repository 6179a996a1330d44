import { drawWithMouse } from "../../../tests/support/mouseDrawing.mjs";
import { callDevice, disconnect } from "../deviceSteps.mjs";
import { pressExactButton, selectOption, waitForText } from "../pageSteps.mjs";
import { createReportScene } from "../sceneFactories.mjs";

const DENT_POINTS = Array.from({ length: 13 }, (_, index) => [
	0.63 + 0.06 * Math.cos(index / 2),
	0.19 + 0.045 * Math.sin(index / 2),
]);

async function drawDamage(page) {
	await drawWithMouse(page, [
		[0.53, 0.32],
		[0.59, 0.36],
		[0.55, 0.39],
		[0.63, 0.38],
	]);
	await selectOption(page, "Dent");
	await drawWithMouse(page, DENT_POINTS);
	await selectOption(page, "Scratch");
	await selectOption(page, "Thick");
	await drawWithMouse(page, [
		[0.29, 0.58],
		[0.28, 0.63],
		[0.3, 0.69],
		[0.29, 0.74],
	]);
}

function createDrawingScene({ vehicleType = "car", prepare, ...scene }) {
	return createReportScene({
		...scene,
		createReport: (area) =>
			area.createReport({ status: "inspected", sheet: { type: vehicleType } }),
		async prepare(page, fixtures) {
			await pressExactButton(page, /^Damage drawing/);
			await page.getByRole("img", { name: / outline: / }).waitFor();
			await prepare?.(page, fixtures);
		},
	});
}

export const scenes = [
	{ name: "marked", isMain: true, prepare: drawDamage },
	...["van", "motorbike", "trailer", "other"].map((vehicleType) => ({
		name: `empty-${vehicleType}`,
		vehicleType,
	})),
	{ name: "outline-choice", prepare: (page) => pressExactButton(page, /change outline/) },
	{ name: "offline", isMain: true, prepare: disconnect },
	{
		name: "saved",
		async prepare(page) {
			await drawDamage(page);
			await pressExactButton(page, "Save drawing");
			await waitForText(page, "Drawing saved");
		},
	},
	{
		name: "storage-full",
		async prepare(page) {
			await callDevice(page, "setStorageFailure", true);
			await drawDamage(page);
		},
	},
	{
		name: "submitted-while-open",
		async prepare(page, { area, report }) {
			await drawDamage(page);
			await area.secondAgent.post(`/reports/${report.id}/submit`, {});
			await waitForText(page, "can't be changed");
		},
	},
].map(createDrawingScene);
