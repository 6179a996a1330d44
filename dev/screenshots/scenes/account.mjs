const UNKNOWN_CODE = "5f1c09be72d84a6390c3e8a41b7d26f0";

const pressButton = (page, name) => page.getByRole("button", { name }).last().click();
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);
const waitForText = (page, text) => page.getByText(text).last().waitFor();
const goOffline = (page) => page.evaluate(() => window.fakeDevice.setConnected(false));
const getTestUser = (name) => async (preview) => (await preview.createTestArea())[name];

async function openLink(page, url) {
	await page.getByRole("heading").first().waitFor();
	await page.evaluate((url) => window.fakeDevice.emitLink(url), url);
}

function stubResponse(page, path, status, body) {
	return page.evaluate(
		([path, response]) => void window.fakeDevice.stubResponses({ path, count: 100 }, response),
		[path, { status, body }],
	);
}

async function openSettings(page, ...buttonNames) {
	await page.getByRole("tab", { name: "Settings" }).click();
	for (const name of buttonNames) await pressButton(page, name);
}

async function getAgentWithReport(preview) {
	const area = await preview.createTestArea();
	await area.createReport({ status: "inspected" });
	return area.agent;
}

async function queueSheetOffline(page) {
	await pressButton(page, /Foundry Lane/);
	await pressButton(page, /^Vehicle sheet/);
	await goOffline(page);
	await fillField(page, "Make", "Opel");
	await pressButton(page, "Save sheet");
	await page.getByLabel("Make", { exact: true }).waitFor({ state: "detached" });
	await page.reload();
}

export const scenes = [
	{ name: "sign-in", isMain: true, prepare: (page) => waitForText(page, "Accept an invite") },
	{
		name: "sign-in-offline",
		async prepare(page) {
			await goOffline(page);
			await pressButton(page, "Sign in");
		},
	},
	{
		name: "sign-in-deactivated",
		getUser: getTestUser("unassigned"),
		async prepare(page) {
			for (const path of ["/me", "/auth/refresh"]) {
				await stubResponse(page, path, 401, { code: "account_deactivated" });
			}
			await waitForText(page, "Your account has been deactivated");
		},
	},
	{
		name: "accept-invite",
		isMain: true,
		prepare: (page) => openLink(page, `kerbline://invite?code=${UNKNOWN_CODE}`),
	},
	{
		name: "accept-invite-signed-in",
		role: "agent",
		async prepare(page) {
			await openLink(page, `kerbline://invite?code=${UNKNOWN_CODE}`);
			await fillField(page, "Your name", "Ines Marlow");
			await fillField(page, "Choose a password", "three quiet lamp posts");
			await pressButton(page, "Accept invite");
			await waitForText(page, "This code is wrong");
		},
	},
	{ name: "forgot-password", prepare: (page) => pressButton(page, "Forgot your password?") },
	{
		name: "reset-password",
		async prepare(page) {
			await fillField(page, "Email", "ines.marlow@example.com");
			await pressButton(page, "Forgot your password?");
			await pressButton(page, "Send email");
			await waitForText(page, "Check your email");
		},
	},
	{
		name: "awaiting-assignment",
		role: "unassigned",
		isMain: true,
		prepare: (page) => waitForText(page, "No area yet"),
	},
	{
		name: "awaiting-assignment-admin",
		getUser: getTestUser("unassigned"),
		async prepare(page) {
			const user = await page.evaluate(() => {
				const { storage } = window.fakeDevice.tables;
				return JSON.parse(storage.get(storage.getKeys().find((key) => key.endsWith("/user"))));
			});
			await stubResponse(page, /^\/me$/, 200, { ...user, role: "admin" });
			await waitForText(page, "Create your area");
		},
	},
	{ name: "settings", role: "agent", isMain: true, prepare: (page) => openSettings(page) },
	{ name: "edit-name", role: "agent", prepare: (page) => openSettings(page, "Edit name") },
	{
		name: "change-password",
		role: "agent",
		async prepare(page) {
			await openSettings(page, "Change password");
			await goOffline(page);
			await fillField(page, "Current password", "three quiet lamp posts");
			await fillField(page, "New password", "four quiet lamp posts");
			await pressButton(page, "Save password");
		},
	},
	{
		name: "deletion",
		role: "agent",
		async prepare(page) {
			await openSettings(page, "Delete my data");
			await waitForText(page, "What is kept");
		},
	},
	{
		name: "deletion-requested",
		getUser: getTestUser("agent"),
		async prepare(page) {
			await openSettings(page, "Delete my data", "Request deletion", "Delete my account");
			await waitForText(page, "Deletion requested");
		},
	},
	{
		name: "deletion-last-admin",
		getUser: getTestUser("admin"),
		async prepare(page) {
			await openSettings(page, "Delete my data", "Request deletion", "Delete my account");
			await waitForText(page, "only administrator");
		},
	},
	{ name: "sign-out", role: "agent", prepare: (page) => openSettings(page, "Sign out") },
	{
		name: "pending-settings",
		getUser: getAgentWithReport,
		async prepare(page) {
			await page.evaluate(() => window.fakeDevice.setPermission("location", "denied"));
			await queueSheetOffline(page);
			await openSettings(page);
		},
	},
	{
		name: "pending-sign-out",
		getUser: getAgentWithReport,
		isMain: true,
		async prepare(page) {
			await queueSheetOffline(page);
			await openSettings(page, "Sign out");
		},
	},
	{
		name: "pending-discard",
		getUser: getAgentWithReport,
		async prepare(page) {
			await queueSheetOffline(page);
			await openSettings(page, "Sign out", /^Discard/);
		},
	},
];
