import { after, before, test } from "node:test";

import { startPreview } from "../support/preview.mjs";

let preview;

before(async () => {
	preview = await startPreview({ isSeeded: false });
});

after(() => preview.stop());

async function openInspectedReport(fields) {
	const area = await preview.createTestArea();
	const report = await area.createReport({ status: "inspected", ...fields });
	const page = await preview.openApp(area.agent);
	await page.getByText(report.address).click();
	return page;
}

async function openViewer() {
	const page = await openInspectedReport({ photoCount: 2 });
	await page.getByRole("button", { name: /^Vehicle sheet/ }).click();
	await page.getByRole("button", { name: "Photo 1" }).click();
	await page.getByText("1 of 2").waitFor();
	return page;
}

test("submitting without a condition scrolls the sheet to that field", async () => {
	const page = await openInspectedReport({ sheet: { condition: null } });

	await page.getByRole("button", { name: "Submit for approval" }).click();

	const message = await page.getByText("Choose the condition to submit").elementHandle();
	await page.waitForFunction((element) => element.getBoundingClientRect().bottom < 700, message);
});

test("scrolling the viewer turns the page", async () => {
	const page = await openViewer();

	await page.mouse.move(200, 400);
	await page.mouse.wheel(390, 0);

	await page.getByText("2 of 2").waitFor();
});

test("a double tap zooms the photo", async () => {
	const page = await openViewer();
	await page.getByRole("img", { name: "Photo", exact: true }).first().waitFor();

	await page.mouse.dblclick(200, 400, { delay: 40 });

	// The full photo replaces the thumbnail's element, so each poll queries it again.
	await page.waitForFunction(
		() => document.querySelector('img[alt="Photo"]')?.getBoundingClientRect().width > 900,
	);
});
