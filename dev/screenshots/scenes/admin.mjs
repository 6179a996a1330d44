import { delayRequests, disconnect, stubResponses } from "../deviceSteps.mjs";
import { fillField, pressButton, waitForText } from "../pageSteps.mjs";
import { createQueryScenes, createTabSceneFactory, createUserGetter } from "../sceneFactories.mjs";

const DAY_MS = 24 * 60 * 60 * 1000;
const OVERVIEW_PATHS = /^\/(users|invites|deletion-requests|area\/feed)$/;

const createScene = createTabSceneFactory("Admin", "admin");
const getNewAdmin = createUserGetter("admin");
const getInstant = (dayOffset) => new Date(Date.now() + dayOffset * DAY_MS).toISOString();

const createInvite = (email, role, deliveryState, dayOffset) => ({
	id: email,
	email,
	role,
	deliveryState,
	expiresAt: getInstant(dayOffset),
});

// The development mailer and public system never fail, so these states come from stubs.
const INVITES = [
	createInvite("r.haddad@eastwik.example", "approver", "failed", 6),
	createInvite("dispatch@northside-recovery.example", "operator", "sent", 5),
	createInvite("j.moreau@eastwick.example", "agent", "sent", -2),
];
const FAILING_FEED = {
	protocol: "georeport",
	baseUrl: "https://report.eastwick.example/georeport/v2",
	serviceCodes: ["abandoned_vehicle"],
	hasPublicFeedKey: true,
	lastSuccessAt: getInstant(-1),
	lastError: { code: "host_not_allowed", refusedHost: "img.eastwick.example", at: getInstant(0) },
	skippedRows: [
		{ reason: "outside_area", count: 12 },
		{ reason: "missing_position", count: 1 },
	],
};

async function stubFailures(page) {
	await stubResponses(page, { path: "/invites" }, { status: 200, body: INVITES });
	await stubResponses(page, { path: "/area/feed" }, { status: 200, body: FAILING_FEED });
}

async function getAdminWithoutTeam(preview) {
	const { admin, unassignedAdmin } = await preview.createTestArea();
	const { timezone, polygon } = await admin.get("/area");
	await unassignedAdmin.post("/area", { name: "Westmere", timezone, polygon });
	return unassignedAdmin;
}

async function getAdminWithDeletionRequests(preview) {
	const area = await preview.createTestArea();
	const request = await area.operator.post("/deletion-requests", {});
	await area.admin.post(`/deletion-requests/${request.id}/complete`, {});
	await area.secondAgent.post("/deletion-requests", {});
	return area.admin;
}

async function saveRole(page) {
	await page.getByRole("radio", { name: "Approver" }).click();
	await pressButton(page, "Save role");
}

async function sendInvite(page) {
	await fillField(page, "Email", "j.moreau@eastwick.example");
	await pressButton(page, "Send invite");
}

async function goOfflineAfterText(page, text) {
	await waitForText(page, text);
	await disconnect(page);
}

const overviewScenes = [
	createScene("overview", [], { isMain: true, readyText: /open$/ }),
	createScene("overview-first-day", [], {
		getUser: getAdminWithoutTeam,
		readyText: "Complete your team",
	}),
	createScene("overview-alerts", [], {
		getUser: getAdminWithDeletionRequests,
		before: stubFailures,
		readyText: "1 account to delete",
	}),
	createScene("overview-offline", [], { before: disconnect }),
	...createQueryScenes(createScene, "overview", [], OVERVIEW_PATHS),
];

const userScenes = [
	createScene("users", [/Active users/], { isMain: true, readyText: "(you)" }),
	createScene("users-no-results", [/Active users/], {
		after: (page) => page.getByPlaceholder("Name or email").fill("Moreau"),
	}),
	createScene("users-offline", [/Active users/], { before: disconnect, readyText: "Retry" }),
	...createQueryScenes(createScene, "users", [/Active users/], "/users"),
	createScene("user-last-admin", [/Active users/, /\(you\)/], {
		isMain: true,
		getUser: getNewAdmin,
		after: saveRole,
		readyText: /only administrator/,
	}),
	createScene("user-saved", [/Active users/, /Second Agent/], {
		getUser: getNewAdmin,
		after: saveRole,
		readyText: "Role changed",
	}),
	createScene("user-deactivation", [/Active users/, /Tom Okafor/, "Deactivate account"]),
];

const inviteScenes = [
	createScene("invites", [/Pending invite/], { isMain: true, before: stubFailures }),
	createScene("invites-empty", [/Pending invite/], { getUser: getNewAdmin }),
	createScene("invites-offline", [/Pending invite/], {
		after: (page) => goOfflineAfterText(page, "Resend"),
	}),
	...createQueryScenes(createScene, "invites", [/Pending invite/], "/invites"),
	createScene("invite-invalid", ["New invite", "Send invite"]),
	createScene("invite-offline", ["New invite"], { before: disconnect }),
	createScene("invite-saving", ["New invite"], {
		before: (page) => delayRequests(page, { method: "POST", path: "/invites" }),
		after: sendInvite,
	}),
];

const deletionScenes = [
	createScene("deletion-requests", [/Deletion requests/], {
		getUser: getAdminWithDeletionRequests,
	}),
	createScene("deletion-confirmation", [/Deletion requests/, /Delete now/]),
	createScene("deletion-empty", [/Deletion requests/], { getUser: getNewAdmin }),
	...createQueryScenes(createScene, "deletion", [/Deletion requests/], /^\/deletion-requests/),
];

const feedScenes = [
	createScene("feed", [/^Public feed/, "Test connection"], {
		isMain: true,
		readyText: "The connection works",
	}),
	createScene("feed-failing", [/^Public feed/], { before: stubFailures }),
	createScene("feed-empty", [/^Public feed/], { getUser: getNewAdmin }),
	createScene("feed-offline", [/^Public feed/], {
		after: (page) => goOfflineAfterText(page, "Test connection"),
	}),
	createScene("feed-disconnection", [/^Public feed/, "Disconnect feed"]),
	...createQueryScenes(createScene, "feed", [/^Public feed/], "/area/feed"),
	createScene("feed-settings", [/^Public feed/, "Edit settings", "Generate"], { isMain: true }),
	createScene("feed-settings-polled", [/^Public feed/, "Edit settings"], {
		before: stubFailures,
		after: (page) => page.getByLabel("Jurisdiction ID").scrollIntoViewIfNeeded(),
	}),
	createScene("feed-settings-refused", [/^Public feed/, "Connect a feed"], {
		getUser: getNewAdmin,
		async after(page) {
			await page.getByRole("radio", { name: "Mark-a-Spot" }).click();
			await fillField(page, "Web address", "https://report.westmere.example/v2");
			await pressButton(page, "Save settings");
		},
		readyText: /may not contact/,
	}),
];

export const scenes = [
	...overviewScenes,
	...userScenes,
	...inviteScenes,
	...deletionScenes,
	...feedScenes,
];
