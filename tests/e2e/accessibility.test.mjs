import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { listSeriousFindings } from "../support/accessibility.mjs";
import { startPreview } from "../support/preview.mjs";

const STATUSES = ["new", "inspected", "submitted", "approved", "scheduled", "collected"];

// `readyText` appears once the screen has its data.
const SCREENS = [
	{ name: "Reports", role: "agent", readyText: "Synced" },
	{ name: "Report detail", role: "agent", buttons: [/inspected lane/], readyText: "Vehicle sheet" },
	{
		name: "Vehicle sheet",
		role: "agent",
		buttons: [/inspected lane/, /^Vehicle sheet/],
		readyText: "Save sheet",
	},
	{ name: "Approvals", role: "approver", tab: "Approvals", readyText: "Oldest first" },
	{ name: "Operations", role: "operator", tab: "Operations", readyText: "Flatbed 2" },
	{ name: "Insights", role: "admin", tab: "Insights", readyText: "Open by status" },
	{ name: "Admin", role: "admin", tab: "Admin", readyText: "Active users" },
	{ name: "Settings", role: "agent", tab: "Settings", readyText: "Sign out" },
];

let preview;
let area;

before(async () => {
	preview = await startPreview({ isSeeded: false });
	area = await preview.createTestArea();
	for (const status of STATUSES) await area.createReport({ status, address: `1 ${status} lane` });
});

after(() => preview.stop());

async function listFindingsInBothThemes(page) {
	const findings = [];
	for (const colorScheme of ["light", "dark"]) {
		await page.emulateMedia({ colorScheme });
		await page.evaluate(() => new Promise(requestAnimationFrame));
		findings.push(...(await listSeriousFindings(page)));
	}
	return findings;
}

for (const { name, role, tab, buttons = [], readyText } of SCREENS) {
	test(`${name} has no serious accessibility finding`, async () => {
		const page = await preview.openApp({ ...area[role], reducedMotion: "reduce" });
		if (tab) await page.getByRole("tab", { name: tab }).click();
		for (const button of buttons) await page.getByRole("button", { name: button }).last().click();
		await page.getByText(readyText).filter({ visible: true }).first().waitFor();

		assert.deepEqual(await listFindingsInBothThemes(page), []);
		await page.close();
	});
}
