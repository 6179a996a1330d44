import { addMedia, openForm, saveSheet } from "../support/edits";
import { createSignedInClient } from "../support/syncClient";
import { createTestArea } from "../support/testArea";
import { waitUntil } from "../support/waitUntil";

const UNAUTHENTICATED = { status: 401, body: { code: "unauthenticated" } };

let area, report, client;

beforeAll(async () => {
	area = await createTestArea();
});

beforeEach(async () => {
	report = await area.createReport();
	client = await createSignedInClient(area.agent);
});

function listUserData() {
	const { storage, files } = client.device.tables;
	return [...storage.getKeys(), ...files.getKeys()].filter((key) => key.includes(area.agent.id));
}

async function queueEditsOffline() {
	await client.device.setConnected(false);
	await addMedia(client.workspace, report);
	await openForm(client.workspace, { type: "sheet", reportId: report.id }).edit({ make: "Ford" });
}

test("concurrent 401 responses share one refresh", async () => {
	client.device.stubResponses({ path: "/area", count: 3 }, UNAUTHENTICATED);

	await Promise.all([1, 2, 3].map(() => client.workspace.api.area.getArea()));

	expect(client.device.requests.filter(({ path }) => path === "/auth/refresh")).toHaveLength(1);
});

test.each([403, 503])("a refresh that fails with %i leaves the item pending", async (status) => {
	client.device.stubResponses({ method: "PUT" }, UNAUTHENTICATED);
	client.device.stubResponses({ path: "/auth/refresh" }, { status, body: {} });

	await saveSheet(client.workspace, report, { make: "Ford" });
	await client.flushOutbox();

	expect((await area.getReport(report)).sheet?.make).toBe("Ford");
});

test("an offline start opens the cached session and its reports", async () => {
	await client.device.setConnected(false);

	await client.restartApp();

	expect(client.session.state.get()).toMatchObject({
		status: "signedIn",
		user: { id: area.agent.id },
	});
	expect(client.getReport(report)).toEqual(report);
});

test("a sign-out that discards edits leaves nothing of the user", async () => {
	await queueEditsOffline();

	await client.session.signOut({ keepsEdits: false });

	expect(listUserData()).toEqual([]);
	expect(client.device.tables.secureStore.getKeys()).toEqual([]);
});

test("a sign-out that keeps edits leaves only them", async () => {
	await queueEditsOffline();

	await client.session.signOut({ keepsEdits: true });

	expect(listUserData().map((key) => key.split("/").at(-2))).toEqual([
		"outbox",
		"drafts",
		"unsent",
	]);
});

test("the next launch completes a sign-out that was killed halfway", async () => {
	await client.device.setConnected(false);
	client.terminateBeforeWrite(/\/reports\//);
	client.session.signOut({ keepsEdits: true });
	await waitUntil(() => !client.hasPendingTermination());

	await client.restartApp();

	expect(client.session.state.get().status).toBe("signedOut");
	expect(listUserData()).toEqual([]);
});

test("switching accounts revokes the previous user's refresh token", async () => {
	const refreshToken = client.device.tables.secureStore.get("kerbline.refreshToken");
	const logOut = jest.spyOn(client.session.publicApi.auth, "logOut");

	await client.signIn(area.approver);

	expect(logOut).toHaveBeenCalledWith(refreshToken);
});
