const DAY_MS = 24 * 60 * 60 * 1000;
const ADDRESS_FILE_TEXT = [
	"address,latitude,longitude",
	"3 Tanners Row,52.48,-1.9",
	"5 Tanners Row,52.481,-1.9",
	"7 Tanners Row,,",
	",52.48,-1.9",
	"9 Tanners Row,,",
].join("\n");

const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const waitForText = (page, text) => page.getByText(text).last().waitFor();
const getInstant = (dayOffset) => new Date(Date.now() + dayOffset * DAY_MS).toISOString();

const createInvite = (email, role, deliveryState, dayOffset) => ({
	id: email,
	email,
	role,
	deliveryState,
	expiresAt: getInstant(dayOffset),
});

// The development mailer and public system never fail, so these states come from stubs.
const FAILURE_RESPONSES = {
	"/invites": [
		createInvite("r.haddad@eastwik.example", "approver", "failed", 6),
		createInvite("dispatch@northside-recovery.example", "operator", "sent", 5),
		createInvite("j.moreau@eastwick.example", "agent", "sent", -2),
	],
	"/area/feed": {
		protocol: "georeport",
		baseUrl: "https://report.eastwick.example/georeport/v2",
		serviceCodes: ["abandoned_vehicle"],
		hasPublicFeedKey: true,
		lastSuccessAt: getInstant(-1),
		lastError: { code: "timeout", at: getInstant(0) },
		skippedRows: [
			{ reason: "outside_area", count: 12 },
			{ reason: "missing_position", count: 1 },
		],
	},
};

function stubFailures(page) {
	return page.evaluate((responses) => {
		for (const [path, body] of Object.entries(responses)) {
			window.fakeDevice.stubResponses({ path, count: Infinity }, { status: 200, body });
		}
	}, FAILURE_RESPONSES);
}

function setNextDocument(page, name, text) {
	const result = { name, text, mimeType: "text/plain" };
	return page.evaluate((document) => window.fakeDevice.setNextDocumentResult(document), result);
}

/** A scene that presses `buttonNames` in the Admin tab, between `before` and `after`. */
function createScene(name, buttonNames, { before, after, ...scene } = {}) {
	return {
		name,
		role: "admin",
		...scene,
		async prepare(page) {
			await before?.(page);
			await page.getByRole("tab", { name: "Admin" }).click();
			for (const buttonName of buttonNames) await pressButton(page, buttonName);
			await after?.(page);
		},
	};
}

const getNewAdmin = async (preview) => (await preview.createTestArea()).admin;

async function getAdminWithDeletionRequests(preview) {
	const area = await preview.createTestArea();
	const request = await area.operator.post("/deletion-requests", {});
	await area.admin.post(`/deletion-requests/${request.id}/complete`, {});
	await area.secondAgent.post("/deletion-requests", {});
	return area.admin;
}

async function dragPoint(page, number, { x, y }) {
	await page.getByLabel(`Point ${number}`, { exact: true }).hover();
	await page.mouse.down();
	await page.mouse.move(x, y, { steps: 4 });
	await page.mouse.up();
}

async function reviewMovedPoint(page, position) {
	await dragPoint(page, 3, position);
	await pressButton(page, "Review");
	await waitForText(page, "Keep editing");
}

function createAreaSetupScene(name, after) {
	return {
		name,
		getUser: async (preview) => (await preview.createTestArea()).unassignedAdmin,
		async prepare(page) {
			await pressButton(page, "Create your area");
			await page.getByLabel("Area name").fill("Westmere");
			await after?.(page);
		},
	};
}

export const scenes = [
	createScene("overview", [], { isMain: true, after: (page) => waitForText(page, /open$/) }),
	createScene("overview-alerts", [], {
		getUser: getAdminWithDeletionRequests,
		before: stubFailures,
		after: (page) => waitForText(page, "1 account to delete"),
	}),
	createScene("overview-offline", [], {
		before: (page) => page.evaluate(() => window.fakeDevice.setConnected(false)),
	}),
	createScene("users", [/Active users/], { isMain: true }),
	createScene("user-last-admin", [/Active users/, /\(you\)/], {
		isMain: true,
		getUser: getNewAdmin,
		async after(page) {
			await page.getByRole("radio", { name: "Approver" }).click();
			await pressButton(page, "Save role");
			await waitForText(page, /only administrator/);
		},
	}),
	createScene("invites", [/Pending invites/], { isMain: true, before: stubFailures }),
	createScene("invites-empty", [/Pending invites/], { getUser: getNewAdmin }),
	createScene("invite-form", [/Pending invites/, "Invite someone", "Send invite"]),
	createScene("deletion-requests", [/Deletion requests/], {
		getUser: getAdminWithDeletionRequests,
	}),
	createScene("deletion-confirmation", [/Deletion requests/, /Delete now/], {
		getUser: getAdminWithDeletionRequests,
	}),
	createScene("feed", [/Public feed/, "Test connection"], { isMain: true }),
	createScene("feed-failing", [/Public feed/], { before: stubFailures }),
	createScene("feed-empty", [/Public feed/], { getUser: getNewAdmin }),
	createScene("feed-settings", [/Public feed/, "Edit settings", "Generate"], { isMain: true }),
	createScene("feed-settings-polled", [/Public feed/, "Edit settings"], {
		before: stubFailures,
		after: (page) => page.getByLabel("Jurisdiction ID").scrollIntoViewIfNeeded(),
	}),
	createScene("area-details", [/Area details/]),
	createScene("area-addresses", [/Addresses/], {
		getUser: getNewAdmin,
		async after(page) {
			await setNextDocument(page, "eastwick-addresses.csv", ADDRESS_FILE_TEXT);
			await pressButton(page, "Import a CSV file");
			await waitForText(page, "2 addresses imported");
		},
	}),
	createScene("boundary", [/Boundary/, "Point 3"], { isMain: true }),
	createScene("boundary-crossing", [/Boundary/], {
		async after(page) {
			await dragPoint(page, 3, { x: 150, y: 690 });
			await waitForText(page, /cross/);
		},
	}),
	createScene("boundary-review", [/Boundary/], {
		after: (page) => reviewMovedPoint(page, { x: 220, y: 240 }),
	}),
	createScene("boundary-refusal", [/Boundary/], {
		after: (page) => reviewMovedPoint(page, { x: 200, y: 520 }),
	}),
	createScene("boundary-import-error", [/Boundary/], {
		async after(page) {
			await setNextDocument(page, "eastwick.kml", "<kml/>");
			await pressButton(page, /Import file/);
			await waitForText(page, /isn't a GeoJSON file/);
		},
	}),
	createAreaSetupScene("new-area"),
	createAreaSetupScene("new-area-boundary", async (page) => {
		await pressButton(page, "Next: the boundary");
		await waitForText(page, /Tap each corner/);
		await page.mouse.click(90, 330);
		await page.mouse.click(280, 290);
		await page.mouse.click(310, 540);
		await page.mouse.click(110, 560);
	}),
];
