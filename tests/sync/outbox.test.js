import { randomUUID } from "node:crypto";

import {
	addMedia,
	createFile,
	createStroke,
	INITIAL_VALUES,
	openForm,
	removeMedia,
	saveDrawing,
	saveOffence,
	saveSheet,
} from "../support/edits";
import { createSignedInClient, listEvents } from "../support/syncClient";
import { createTestArea } from "../support/testArea";
import { waitUntil } from "../support/waitUntil";

const UPLOAD_FILTER = { method: "POST", path: "/media" };

let area, report, client;

beforeAll(async () => {
	area = await createTestArea();
});

beforeEach(async () => {
	report = await area.createReport();
	client = await createSignedInClient(area.agent);
});

const openSheet = () => openForm(client.workspace, { type: "sheet", reportId: report.id });

async function listSavedMakes() {
	return (await listEvents(area, report, "sheet_saved")).map(({ diff }) => diff.make.to);
}

test("a delta that arrives while a form is open leads to a conflict", async () => {
	const form = openSheet();
	await area.secondAgent.put(`/reports/${report.id}/sheet`, { make: "Fiat", version: 0 });
	await client.workspace.sync.requestSync();

	await form.save({ model: "Ka" });
	await client.flushOutbox();

	expect(client.listItems()).toMatchObject([
		{ state: "conflict", lastError: { currentRecord: { make: "Fiat" } } },
	]);
});

test("a form that is open during an acknowledgement saves without a conflict", async () => {
	await saveSheet(client.workspace, report, { make: "Ford" });
	const form = openSheet();
	await client.flushOutbox();

	await form.save({ make: "Fiat" });
	await client.flushOutbox();

	expect(await listSavedMakes()).toEqual(["Ford", "Fiat"]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
	"a kill after %i writes of a delivery loses and repeats nothing",
	async (writeCount) => {
		await client.device.setConnected(false);
		await saveSheet(client.workspace, report, { make: "Ford" });
		await addMedia(client.workspace, report);
		await saveSheet(client.workspace, report, { make: "Fiat" });
		await openSheet().edit({ make: "Audi" });
		client.device.dropRequests({ method: "GET", count: Infinity });
		client.terminateAfterWrites(writeCount);
		await client.device.setConnected(true);
		await waitUntil(() => !client.hasPendingTermination());

		await client.restartApp();
		await client.flushOutbox();
		await openSheet().save();
		await client.flushOutbox();

		expect(await listSavedMakes()).toEqual(["Ford", "Fiat", "Audi"]);
		expect(await listEvents(area, report, "media_added")).toHaveLength(1);
	},
);

test("a response that cannot be stored is replayed once the disk has space", async () => {
	await client.device.setStorageFailure(/\/reports\//);
	await saveSheet(client.workspace, report, { make: "Ford" });
	await waitUntil(() => client.listItems()[0].lastError?.code === "local_storage_failed");

	await client.device.setStorageFailure(false);
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
	expect(await listSavedMakes()).toEqual(["Ford"]);
});

test("Retry does not repeat a write that was applied before its refusal", async () => {
	const photo = createFile("photo", "notice");
	const payload = { photoId: photo.id, placedAt: new Date().toISOString() };
	client.device.dropResponses({ path: "/notice" });
	const { outbox } = client.workspace;
	const item = await outbox.enqueue({
		type: "notice",
		reportId: report.id,
		payload,
		files: [photo],
	});
	await waitUntil(() => client.listItems()[0].lastError);
	client.device.stubResponses({ path: "/notice" }, { status: 403, body: { code: "forbidden" } });
	await client.flushOutbox();

	await outbox.retryItem(item.id);
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
	expect(await listEvents(area, report, "notice_placed")).toHaveLength(1);
});

test("removing a video during its upload removes it from the server", async () => {
	const delay = client.device.delayRequests(UPLOAD_FILTER);
	const { recordId } = await addMedia(client.workspace, report, "video");
	await removeMedia(client.workspace, report, recordId);
	await client.workspace.sync.requestSync();

	delay.release();
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
	expect((await area.getReport(report)).media).toEqual([]);
});

test("removing a photo whose upload is then refused leaves no item", async () => {
	await client.device.setConnected(false);
	const { recordId } = await addMedia(client.workspace, report);
	await removeMedia(client.workspace, report, recordId);
	client.device.stubResponses(UPLOAD_FILTER, { status: 413, body: { code: "payload_too_large" } });

	await client.device.setConnected(true);
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
});

test("a replayed upload does not restore a photo that a colleague deleted", async () => {
	client.device.dropResponses(UPLOAD_FILTER);
	const { recordId } = await addMedia(client.workspace, report);
	await waitUntil(() => client.listItems()[0].lastError);
	await client.device.setConnected(false);
	await area.secondAgent.delete(`/media/${recordId}`);

	await client.device.setConnected(true);
	await client.flushOutbox();

	expect(client.getReport(report).media).toEqual([]);
});

describe("after a database restore", () => {
	const storeLostRecords = (records) =>
		client.workspace.store.putReport({ ...report, ...records, version: 99 });

	test("an edit of a lost sheet creates it again", async () => {
		await storeLostRecords({ sheet: { ...INITIAL_VALUES.sheet, make: "Ford", version: 3 } });

		await saveSheet(client.workspace, report, { model: "Ka" });
		await client.flushOutbox();

		expect((await area.getReport(report)).sheet).toMatchObject({ make: "Ford", model: "Ka" });
	});

	test("an edit of a lost offence creates it again", async () => {
		const id = randomUUID();
		await storeLostRecords({ offences: [{ ...INITIAL_VALUES.offence, id, version: 3 }] });

		await saveOffence(client.workspace, report, { id, motive: "No wheels" });
		await client.flushOutbox();

		expect((await area.getReport(report)).offences).toMatchObject([{ id, motive: "No wheels" }]);
	});

	test("Retry uploads a lost image again", async () => {
		const body = { ...createFile("drawing"), reportVersion: 0 };
		client.device.stubResponses(UPLOAD_FILTER, { status: 201, body });
		const item = await saveDrawing(client.workspace, report, [createStroke(0.25)]);
		await client.flushOutbox();

		await client.workspace.outbox.retryItem(item.id);
		await client.flushOutbox();

		expect((await area.getReport(report)).drawing).toMatchObject(item.payload);
	});
});
