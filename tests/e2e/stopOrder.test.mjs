import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { startPreview } from "../support/preview.mjs";
import { waitUntil } from "../support/waitUntil.js";

const ADDRESSES = ["5 Quarry Close", "88 Alder Road", "9 Market Square"];

let preview;

before(async () => {
	preview = await startPreview({ isSeeded: false });
});

after(() => preview.stop());

async function openOperation() {
	const area = await preview.createTestArea();
	const reports = [];
	for (const address of ADDRESSES) {
		reports.push(await area.createReport({ status: "approved", address }));
	}
	await area.createOperation({ reports });
	const page = await preview.openApp({ ...area.operator, height: 1200 });
	await page.getByRole("tab", { name: "Operations" }).click();
	await page.getByRole("button", { name: /Flatbed 2/ }).click();
	return { page, reportIds: reports.map(({ id }) => id) };
}

/** Runs in the page. Returns the closest ancestor that the list has positioned, if it is one row. */
function findPositionedRow(handle) {
	let row = handle;
	while (getComputedStyle(row).position !== "absolute") row = row.parentElement;
	return row.querySelectorAll("[data-testid^=drag-handle]").length === 1 && row;
}

/** Drags a stop upwards, into the position of the stop `targetReportId`. */
async function dragStop(page, reportId, targetReportId) {
	const [handle, targetHandle] = [reportId, targetReportId].map((id) =>
		page.getByTestId(`drag-handle-${id}`).filter({ visible: true }),
	);
	await handle.hover();
	// The list ignores a press until it has measured its rows.
	const row = await page.waitForFunction(findPositionedRow, await handle.elementHandle());
	const target = await targetHandle.boundingBox();

	await page.mouse.down();
	// The list raises the row above the others when the drag activates.
	await page.waitForFunction(
		([element, rowCount]) => getComputedStyle(element).zIndex > rowCount,
		[row, ADDRESSES.length],
	);
	await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, { steps: 20 });
	await waitUntil(async () => (await targetHandle.boundingBox()).y > target.y + target.height);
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
