import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { startPreview } from "../support/preview.mjs";

let preview;

before(async () => {
	preview = await startPreview();
});

after(() => preview.stop());

async function openControlPanel() {
	const page = await preview.openApp({ width: 1200, height: 900 });
	await page.goto(`${preview.previewUrl}/?apiUrl=${preview.apiUrl}`);
	await page.getByText(`API: ${preview.apiUrl}`).waitFor({ timeout: 120_000 });
	return page;
}

test("a login button signs the app in as that user", async (context) => {
	const page = await openControlPanel();
	context.after(() => page.close());

	await page.getByRole("button", { name: /no area/ }).click();

	await page.frameLocator("#phone").getByText("Awaiting assignment").waitFor();
});

test("the phone stays offline across a restart", async (context) => {
	const page = await openControlPanel();
	context.after(() => page.close());
	await page.getByLabel("Connected").uncheck();
	const previousDevice = await page.evaluateHandle(() => window.fakeDevice);

	await page.getByRole("button", { name: "Restart the app" }).click();
	await page.waitForFunction((device) => window.fakeDevice !== device, previousDevice);

	assert.equal(await page.evaluate(() => window.fakeDevice.getSetting("isConnected")), false);
});
