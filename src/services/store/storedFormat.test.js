import snapshot from "../../../tests/fixtures/storage-v1.json";
import { createSyncClient, terminateClients } from "../../../tests/support/syncClient";
import { createTestDevice } from "../../../tests/support/testDevice";

let client, report;

// The snapshot is what an installed app has written. Never regenerate it: migrate from it.
beforeEach(async () => {
	const device = createTestDevice();
	const { storage, secureStore, files } = device.tables;
	await storage.write(
		Object.entries(snapshot.storage).map(([key, value]) => [key, JSON.stringify(value)]),
	);
	await secureStore.write(Object.entries(snapshot.secureStore));
	await files.write(
		snapshot.files.map((path) => [path, { blob: new Blob(["pixels"]), modifiedAt: 0 }]),
	);
	await device.setConnected(false);
	client = createSyncClient(device);
	await client.restartApp();
	[report] = client.workspace.reportViews.listReports();
});

afterEach(terminateClients);

test("format 1 opens with its user, area, cursor and timeline", () => {
	const { store } = client.workspace;

	expect(client.session.state.get().user).toMatchObject({
		role: "agent",
		areaId: store.getArea().id,
	});
	expect(store.getSyncPosition()).toMatchObject({ isComplete: true, cursor: expect.any(String) });
	expect(store.histories.getRecord(report.id).events[0].type).toBe("report_created");
});

test("format 1 opens with its outbox in order", () => {
	expect(client.listItems()).toMatchObject([
		{
			type: "sheet",
			state: "conflict",
			base: { model: "Fiesta" },
			lastError: { currentRecord: { model: "Focus" } },
		},
		{ type: "offence", state: "failed", lastError: { fieldErrors: [{ field: "lat" }] } },
		{ type: "media", state: "pending" },
		{ type: "drawing", state: "pending" },
		{ type: "submit", state: "pending" },
	]);
});

test("format 1 opens with its queued edits applied to the report", () => {
	expect(report).toMatchObject({
		sheet: { colour: "Blue" },
		drawing: { strokes: [{ points: [[0.25, 0.5]] }] },
	});
});

test("format 1 opens with its draft", () => {
	expect(client.workspace.drafts.getDraft(`sheet:${report.id}`)).toMatchObject({
		values: { notes: "Broken rear window" },
		base: { version: 1 },
	});
});

test("format 1 opens with its cached and unsent files", () => {
	const { mediaFiles } = client.workspace;

	const uris = report.media.map((media) => mediaFiles.findLocalUri(media, "thumbnail"));

	expect(uris).toEqual(snapshot.files.map(mediaFiles.getUri));
	expect(client.device.tables.files.getKeys()).toEqual(snapshot.files);
});

test("a key without a value does not prevent the launch", async () => {
	const reportKey = Object.keys(snapshot.storage).find((key) => key.includes("/reports/"));
	await client.device.tables.storage.write([[`${reportKey}-removed`, null]]);

	await client.restartApp();

	expect(client.workspace.reportViews.listReports()).toEqual([report]);
});
