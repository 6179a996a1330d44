import { delayRequests, disconnect, stubResponses } from "../deviceSteps.mjs";
import { fillField, pressButton, waitForText } from "../pageSteps.mjs";
import { createQueryScenes, createTabSceneFactory, createUserGetter } from "../sceneFactories.mjs";

const UNKNOWN_CODE = "5f1c09be72d84a6390c3e8a41b7d26f0";
const DELETION_BUTTON_NAMES = ["Delete my data", "Request deletion", "Delete my account"];

const createSettingsScene = createTabSceneFactory("Settings", "agent");

async function openLink(page, url) {
	await page.getByRole("heading").first().waitFor();
	await page.evaluate((url) => window.fakeDevice.emitLink(url), url);
}

async function submitSignInForm(page) {
	await fillField(page, "Email", "ines.marlow@example.com");
	await fillField(page, "Password", "three quiet lamp posts");
	await pressButton(page, "Sign in");
}

async function getAgentWithReport(preview) {
	const area = await preview.createTestArea();
	await area.createReport({ status: "inspected" });
	return area.agent;
}

async function queueSheetOffline(page) {
	await pressButton(page, /Foundry Lane/);
	await pressButton(page, /^Vehicle sheet/);
	await disconnect(page);
	await fillField(page, "Make", "Opel");
	await pressButton(page, "Save sheet");
	await page.getByLabel("Make", { exact: true }).waitFor({ state: "detached" });
	await page.reload();
}

const signInScenes = [
	{ name: "sign-in", isMain: true, prepare: (page) => waitForText(page, "Accept an invite") },
	{
		name: "sign-in-offline",
		async prepare(page) {
			await disconnect(page);
			await pressButton(page, "Sign in");
		},
	},
	{
		name: "sign-in-sending",
		async prepare(page) {
			await delayRequests(page, { path: "/auth/login" });
			await submitSignInForm(page);
		},
	},
	{
		name: "sign-in-refused",
		async prepare(page) {
			await stubResponses(
				page,
				{ path: "/auth/login" },
				{ status: 401, body: { code: "unauthenticated" } },
			);
			await submitSignInForm(page);
			await waitForText(page, "incorrect");
		},
	},
	{
		name: "sign-in-deactivated",
		getUser: createUserGetter("unassigned"),
		async prepare(page) {
			for (const path of ["/me", "/auth/refresh"]) {
				await stubResponses(page, { path }, { status: 401, body: { code: "account_deactivated" } });
			}
			await waitForText(page, "Your account has been deactivated");
		},
	},
	{
		name: "storage-error",
		async prepare(page) {
			await page.evaluate(
				(key) => window.fakeDevice.tables.storage.write([[key, "{"]]),
				"kerbline/v1/session/user",
			);
			await page.reload();
			await waitForText(page, "Couldn't open your data");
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
		name: "awaiting-assignment-offline",
		role: "unassigned",
		async prepare(page) {
			await waitForText(page, "No area yet");
			await disconnect(page);
			await pressButton(page, /Check again/);
		},
	},
	{ name: "awaiting-assignment-admin", getUser: createUserGetter("unassignedAdmin") },
];

const settingsScenes = [
	createSettingsScene("settings", [], { isMain: true }),
	createSettingsScene("edit-name", ["Edit name"]),
	createSettingsScene("edit-name-saved", ["Edit name", "Save name"], {
		getUser: createUserGetter("agent"),
		readyText: "Name saved",
	}),
	createSettingsScene("change-password-offline", ["Change password"], {
		before: disconnect,
		async after(page) {
			await fillField(page, "Current password", "three quiet lamp posts");
			await fillField(page, "New password", "four quiet lamp posts");
			await pressButton(page, "Save password");
		},
	}),
	createSettingsScene("deletion", ["Delete my data"], { readyText: "What is kept" }),
	...createQueryScenes(createSettingsScene, "deletion", ["Delete my data"], "/me/deletion-request"),
	createSettingsScene("deletion-requested", DELETION_BUTTON_NAMES, {
		getUser: createUserGetter("agent"),
		readyText: "Deletion requested",
	}),
	createSettingsScene("deletion-last-admin", DELETION_BUTTON_NAMES, {
		getUser: createUserGetter("admin"),
		readyText: "only administrator",
	}),
	createSettingsScene("sign-out", ["Sign out"]),
	createSettingsScene("pending-settings", [], {
		getUser: getAgentWithReport,
		async before(page) {
			await page.evaluate(() => window.fakeDevice.setPermission("location", "denied"));
			await queueSheetOffline(page);
		},
	}),
	createSettingsScene("pending-sign-out", ["Sign out"], {
		isMain: true,
		getUser: getAgentWithReport,
		before: queueSheetOffline,
	}),
	createSettingsScene("pending-discard", ["Sign out", /^Discard/], {
		getUser: getAgentWithReport,
		before: queueSheetOffline,
	}),
];

export const scenes = [...signInScenes, ...settingsScenes];
