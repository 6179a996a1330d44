import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { startPreview } from "../support/preview.mjs";

let preview;

before(async () => {
	preview = await startPreview({ isSeeded: false });
});

after(() => preview.stop());

async function openOperation() {
	const area = await preview.createTestArea();
	const reports = [];
	for (const address of ["5 Quarry Close", "88 Alder Road", "9 Market Square"]) {
		reports.push(await area.createReport({ status: "approved", address }));
	}
	await area.createOperation({ reports });
	const page = await preview.openApp({ ...area.operator, height: 1200 });
	await page.getByRole("tab", { name: "Operations" }).click();
	await page.getByRole("button", { name: /Flatbed 2/ }).click();
	return { page, reportIds: reports.map(({ id }) => id) };
}

/** The list ignores a press until it has measured its rows and positioned them absolutely. */
function isRowPositioned(handle) {
	const getRow = (element) =>
		getComputedStyle(element).position === "absolute" ? element : getRow(element.parentElement);
	return getRow(handle).querySelectorAll("[data-testid^=drag-handle]").length === 1;
}

async function dragStop(page, reportId, targetReportId) {
	const findHandle = (id) => page.getByTestId(`drag-handle-${id}`).filter({ visible: true });
	await findHandle(reportId).hover();
	await page.waitForFunction(isRowPositioned, await findHandle(reportId).elementHandle());
	const target = await findHandle(targetReportId).boundingBox();
	await page.mouse.down();
	// The list activates the drag in an animation frame after the press.
	await page.waitForTimeout(500);
	await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, { steps: 20 });
	await page.waitForTimeout(500);
	await page.mouse.up();
}

async function readSavedOrder(page) {
	const request = await page.waitForRequest((candidate) => candidate.method() === "PATCH");
	return (await (await request.response()).json()).reportIds;
}

test("dragging a stop in the form changes the order that is saved", async () => {
	const { page, reportIds } = await openOperation();
	await page.getByRole("button", { name: "Edit operation" }).click();

	await dragStop(page, reportIds[2], reportIds[0]);
	await page.getByRole("button", { name: /^Stop 1, 9 Market Square/ }).waitFor();
	const savedOrder = readSavedOrder(page);
	await page.getByRole("button", { name: "Save operation" }).click();

	assert.deepEqual(await savedOrder, [reportIds[2], reportIds[0], reportIds[1]]);
});

test("dragging a stop in the operation saves the order at once", async () => {
	const { page, reportIds } = await openOperation();
	const savedOrder = readSavedOrder(page);

	await dragStop(page, reportIds[2], reportIds[1]);

	assert.deepEqual(await savedOrder, [reportIds[0], reportIds[2], reportIds[1]]);
});
