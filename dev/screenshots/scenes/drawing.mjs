import { drawWithMouse, openDrawing } from "../../../tests/support/mouseDrawing.mjs";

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
	await page.getByRole("radio", { name: "Dent" }).click();
	await drawWithMouse(page, DENT_POINTS);
	await page.getByRole("radio", { name: "Scratch" }).click();
	await page.getByRole("radio", { name: "Thick" }).click();
	await drawWithMouse(page, [
		[0.29, 0.58],
		[0.28, 0.63],
		[0.3, 0.69],
		[0.29, 0.74],
	]);
}

function createScene({ name, isMain, vehicleType = "car", continueScene }) {
	let area, report;
	return {
		name,
		isMain,
		async getUser(preview) {
			area = await preview.createTestArea();
			report = await area.createReport({ status: "inspected", sheet: { type: vehicleType } });
			return area.agent;
		},
		async prepare(page) {
			await openDrawing(page, report.address);
			await continueScene?.(page, { area, report });
		},
	};
}

export const scenes = [
	createScene({ name: "marked", isMain: true, continueScene: drawDamage }),
	...["van", "motorbike", "trailer", "other"].map((vehicleType) =>
		createScene({ name: `empty-${vehicleType}`, vehicleType }),
	),
	createScene({
		name: "outline-choice",
		continueScene: (page) => page.getByRole("button", { name: /change outline/ }).click(),
	}),
	createScene({
		name: "storage-full",
		async continueScene(page) {
			await page.evaluate(() => window.fakeDevice.setStorageFailure(true));
			await drawDamage(page);
		},
	}),
	createScene({
		name: "submitted-while-open",
		async continueScene(page, { area, report }) {
			await drawDamage(page);
			await area.secondAgent.post(`/reports/${report.id}/submit`, {});
			await page.getByText(/can't be changed/).waitFor();
		},
	}),
];
