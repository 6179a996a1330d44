import { openForm, saveSheet } from "../support/edits";
import { createSignedInClient } from "../support/syncClient";
import { createTestArea } from "../support/testArea";
import { waitUntil } from "../support/waitUntil";

const DELTA_FILTER = { method: "GET", path: /^\/reports$/ };

let area, report, client;

beforeEach(async () => {
	area = await createTestArea();
	report = await area.createReport();
	client = await createSignedInClient(area.agent);
});

function expireCursor() {
	client.device.stubResponses(DELTA_FILTER, { status: 410, body: { code: "cursor_expired" } });
}

/** The phone's copy of a report that had changed further before the database was restored. */
function storeLostVersion() {
	return client.workspace.store.putReport({ ...report, address: "Lost Lane", version: 99 });
}

test("an event brings a colleague's change without a request from the user", async () => {
	await waitUntil(() => client.workspace.sync.state.get().isLive);

	const newReport = await area.createReport();

	expect(await waitUntil(() => client.getReport(newReport))).toEqual(newReport);
});

test("a 410 replaces records whose version went backwards", async () => {
	await storeLostVersion();
	expireCursor();

	await client.workspace.sync.requestSync();

	expect(client.getReport(report)).toEqual(report);
});

test("a 410 keeps the outbox and the drafts", async () => {
	client.device.dropRequests({ method: "PUT", count: Infinity });
	await saveSheet(client.workspace, report, { make: "Ford" });
	await openForm(client.workspace, { type: "sheet", reportId: report.id }).edit({ model: "Ka" });
	expireCursor();

	await client.workspace.sync.requestSync();
	await client.restartApp();

	expect(client.listItems()).toMatchObject([{ payload: { make: "Ford" } }]);
	expect(client.workspace.drafts.listDrafts()).toMatchObject([{ values: { model: "Ka" } }]);
});

test("the next launch completes a purge that was killed halfway", async () => {
	await storeLostVersion();
	expireCursor();
	client.terminateBeforeWrite(/\/reports\//);
	client.workspace.sync.requestSync();
	await waitUntil(() => !client.hasPendingTermination());

	await client.restartApp();
	await client.workspace.sync.requestSync();

	expect(client.getReport(report)).toEqual(report);
});

test("a role change removes the reports that the new role cannot see", async () => {
	const { version } = await area.agent.get("/me");

	await area.admin.patch(`/users/${area.agent.id}`, { role: "operator", version });

	await waitUntil(() => client.getReport(report) === null);
	expect(client.session.state.get().user.role).toBe("operator");
});

test("a delta that cannot be stored is read again once the disk has space", async () => {
	const { sync } = client.workspace;
	await client.device.setStorageFailure(/\/reports\//);
	const newReport = await area.createReport();
	await sync.requestSync();
	expect(sync.state.get().error.code).toBe("local_storage_failed");

	await client.device.setStorageFailure(false);
	await sync.requestSync();

	expect(client.getReport(newReport)).toEqual(newReport);
});

test("the delta after an acknowledgement completes the partial report", async () => {
	await saveSheet(client.workspace, report, { make: "Ford" });

	await client.flushOutbox();

	expect(client.getReport(report)).toEqual(await area.getReport(report));
});
