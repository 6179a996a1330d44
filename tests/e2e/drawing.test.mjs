import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { drawWithMouse, openDrawing } from "../support/mouseDrawing.mjs";
import { startPreview } from "../support/preview.mjs";

const LINE = [
	[0.4, 0.5],
	[0.6, 0.5],
];

let preview;
before(async () => {
	preview = await startPreview({ isSeeded: false });
});
after(() => preview.stop());

async function startDrawing(context) {
	const area = await preview.createTestArea();
	const report = await area.createReport({ status: "inspected" });
	const page = await preview.openApp(area.agent);
	context.after(() => page.close());
	await openDrawing(page, report.address);

	async function saveDrawing() {
		const response = page.waitForResponse(
			(candidate) => candidate.request().method() === "PUT" && candidate.url().endsWith("/drawing"),
		);
		await page.getByRole("button", { name: "Save drawing" }).click();
		const authorization = await (await response).request().headerValue("authorization");
		return { drawing: (await area.getReport(report)).drawing, authorization };
	}

	return { page, saveDrawing };
}

function roundPoint(point) {
	return point.map((fraction) => Math.round(fraction * 100) / 100);
}

/** Decodes a PNG in the browser and returns its size and the RGBA values at `points`. */
function samplePixels(page, bytes, points) {
	return page.evaluate(
		async ([values, fractions]) => {
			const bitmap = await createImageBitmap(new Blob([new Uint8Array(values)]));
			const { width, height } = bitmap;
			const context = new OffscreenCanvas(width, height).getContext("2d");
			context.drawImage(bitmap, 0, 0);
			const pixels = fractions.map(([x, y]) => [
				...context.getImageData(x * width, y * height, 1, 1).data,
			]);
			return { width, height, pixels };
		},
		[[...bytes], points],
	);
}

test("a dragged line reaches the server with its colour, width and end points", async (context) => {
	const { page, saveDrawing } = await startDrawing(context);
	await page.getByRole("radio", { name: "Scratch" }).click();
	await page.getByRole("radio", { name: "Thick" }).click();

	await drawWithMouse(page, LINE);

	const { drawing } = await saveDrawing();
	const summaries = drawing.strokes.map(({ color, width, points }) => ({
		color,
		width,
		ends: [points[0], points.at(-1)].map(roundPoint),
	}));
	assert.deepEqual(summaries, [{ color: "#E08A00", width: 20, ends: LINE }]);
});

test("a click leaves a dot", async (context) => {
	const { page, saveDrawing } = await startDrawing(context);

	await drawWithMouse(page, [[0.5, 0.25]]);

	const { drawing } = await saveDrawing();
	assert.deepEqual(drawing.strokes[0].points.map(roundPoint), [[0.5, 0.25]]);
});

test("the active stroke is visible before the mouse is released", async (context) => {
	const { page } = await startDrawing(context);
	const canvas = page.getByRole("img", { name: "Car outline: No marks" });
	await canvas.hover({ force: true, position: { x: 100, y: 100 } });

	await page.mouse.down();
	await canvas.hover({ force: true, position: { x: 200, y: 200 } });

	await page.locator('path[stroke="#C72C22"][d*="L"]').waitFor();
	assert.equal(await canvas.count(), 1);
});

test("in dark mode the PNG shows the stroke and the legend on white", async (context) => {
	const { page, saveDrawing } = await startDrawing(context);
	await page.emulateMedia({ colorScheme: "dark" });
	await page.getByRole("radio", { name: "Thick" }).click();
	await drawWithMouse(page, LINE);

	const { drawing, authorization } = await saveDrawing();

	const response = await fetch(`${preview.apiUrl}/media/${drawing.imageId}`, {
		headers: { authorization },
	});
	assert.equal(response.headers.get("content-type"), "image/png");
	const bytes = new Uint8Array(await response.arrayBuffer());
	const [corner, strokeCentre, dentLegend] = [
		[0.002, 0.002],
		[0.5, 0.5],
		[0.057, 0.957],
	];
	assert.deepEqual(await samplePixels(page, bytes, [corner, strokeCentre, dentLegend]), {
		width: 900,
		height: 1200,
		pixels: [
			[255, 255, 255, 255],
			[0xc7, 0x2c, 0x22, 255],
			[0x1a, 0x6b, 0xff, 255],
		],
	});
});
