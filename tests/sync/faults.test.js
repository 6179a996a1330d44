import {
	addMedia,
	createFile,
	createStroke,
	openForm,
	saveDrawing,
	saveOffence,
	saveSheet,
} from "../support/edits";
import { createSignedInClient, listEvents } from "../support/syncClient";
import { createTestArea } from "../support/testArea";
import { waitUntil } from "../support/waitUntil";

let area;

beforeAll(async () => {
	area = await createTestArea();
});

async function openReport(fields) {
	const report = await area.createReport(fields);
	return { report, client: await createSignedInClient(area.agent) };
}

async function expireSession(client, user) {
	await area.anonymous.post(`/dev/users/${user.id}/expire-sessions`, {});
	const body = { code: "unauthenticated" };
	const stub = client.device.stubResponses(
		{ path: /^\/(reports|events)/, count: Infinity },
		{ status: 401, body },
	);
	await client.device.setConnected(true);
	await waitUntil(() => client.session.state.get().status === "signedOut");
	stub.remove();
}

test.each([
	["an offence", "/offences", saveOffence, "offences", "offence_added"],
	["a photo", "/media", addMedia, "media", "media_added"],
])("fault 1: %s whose response is lost is recorded once", async (name, path, save, field, type) => {
	const { report, client } = await openReport();
	const fault = client.device.dropResponses({ method: "POST", path });

	await save(client.workspace, report);
	await client.flushOutbox();

	expect(fault.getMatchCount()).toBe(1);
	expect(client.listItems()).toEqual([]);
	expect((await area.getReport(report))[field]).toHaveLength(1);
	expect(await listEvents(area, report, type)).toHaveLength(1);
});

test("fault 2: an edit after a lost response wins without a conflict", async () => {
	const { report, client } = await openReport();
	client.device.dropResponses({ method: "PUT" });
	await saveSheet(client.workspace, report, { make: "Ford" });
	await waitUntil(() => client.listItems()[0].lastError);

	await saveSheet(client.workspace, report, { make: "Fiat" });
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
	const events = await listEvents(area, report, "sheet_saved");
	expect(events.map(({ diff }) => diff.make.to)).toEqual(["Ford", "Fiat"]);
});

test("fault 3: a sync keeps a refused edit and its error", async () => {
	const { report, client } = await openReport();
	await saveSheet(client.workspace, report, { plate: "A" });
	await client.flushOutbox();

	await area.uploadPhoto(report);
	await client.workspace.sync.requestSync();

	expect(client.getReport(report)).toMatchObject({ media: [{}], sheet: { plate: "A" } });
	expect(client.listItems()).toMatchObject([
		{
			state: "failed",
			lastError: { code: "validation_failed", fieldErrors: [{ field: "plate" }] },
		},
	]);
});

test("fault 4: a report closed elsewhere refuses its edit and blocks no other report", async () => {
	const otherReport = await area.createReport();
	const { report, client } = await openReport();
	await client.device.setConnected(false);
	await saveSheet(client.workspace, report, { make: "Ford" });
	await saveSheet(client.workspace, otherReport, { make: "Fiat" });
	await area.secondAgent.post(`/reports/${report.id}/close`, { reasonCode: "vehicle_absent" });

	await client.device.setConnected(true);
	await client.flushOutbox();

	expect((await area.getReport(otherReport)).sheet.make).toBe("Fiat");
	expect(client.listItems()).toMatchObject([
		{
			state: "failed",
			subject: { referenceNumber: report.referenceNumber },
			payload: { make: "Ford" },
			lastError: { code: "invalid_status" },
		},
	]);
});

test("fault 5: items from before an offline restart are sent when the connection returns", async () => {
	const { report, client } = await openReport();
	await client.device.setConnected(false);
	await saveSheet(client.workspace, report, { make: "Ford" });
	await addMedia(client.workspace, report);
	await client.restartApp();
	expect(client.listItems()).toHaveLength(2);

	await client.device.setConnected(true);
	await waitUntil(() => client.listItems().length === 0);

	expect(await area.getReport(report)).toMatchObject({ sheet: { make: "Ford" }, media: [{}] });
});

test("fault 6: a drawing arrives whole after a drop between its image and its strokes", async () => {
	const { report, client } = await openReport();
	client.device.dropRequests({ method: "PUT", path: "/drawing" });
	const { payload } = await saveDrawing(client.workspace, report, [createStroke(0.25)]);
	await waitUntil(() => client.listItems()[0].lastError);

	await client.restartApp();
	await client.flushOutbox();

	expect(await area.getReport(report)).toMatchObject({
		drawing: payload,
		media: [{ id: payload.imageId, kind: "drawing" }],
	});
});

test("fault 6: a submit waits for a slow video", async () => {
	const { report, client } = await openReport({ status: "inspected" });
	const delay = client.device.delayRequests({ method: "POST", path: "/media" });
	await addMedia(client.workspace, report, "video");
	await saveSheet(client.workspace, report, { make: "Fiat" });
	await client.workspace.outbox.enqueue({ type: "submit", reportId: report.id });
	await waitUntil(() => client.listItems().length === 2);
	await client.workspace.sync.requestSync();
	expect(client.listItems()).toMatchObject([{ type: "media" }, { type: "submit", attempts: 0 }]);

	delay.release();
	await client.flushOutbox();

	expect(await area.getReport(report)).toMatchObject({
		status: "submitted",
		media: [{ kind: "photo" }, { kind: "video" }],
	});
});

test("fault 7: a failed local write rejects and changes nothing", async () => {
	const { report, client } = await openReport({ status: "inspected" });
	const form = openForm(client.workspace, { type: "sheet", reportId: report.id });
	const expectedError = { code: "local_storage_failed" };
	await client.device.setStorageFailure(true);

	await expect(form.edit({ make: "Fiat" })).rejects.toMatchObject(expectedError);
	await expect(form.save()).rejects.toMatchObject(expectedError);
	await expect(addMedia(client.workspace, report)).rejects.toMatchObject(expectedError);
	await client.device.setStorageFailure(false);
	await client.restartApp();
	await client.flushOutbox();

	expect(client.getReport(report)).toEqual(report);
	expect(await area.getReport(report)).toEqual(report);
});

describe("fault 8: after the refresh token has expired", () => {
	let report, client;

	beforeEach(async () => {
		({ report, client } = await openReport());
		await client.device.setConnected(false);
		await saveSheet(client.workspace, report, { make: "Ford" });
		await expireSession(client, area.agent);
	});

	test("the same user's items are sent after sign-in", async () => {
		await client.signIn(area.agent);
		await waitUntil(() => client.listItems().length === 0);

		expect((await area.getReport(report)).sheet).toMatchObject({
			make: "Ford",
			updatedBy: area.agent.id,
		});
	});

	test("another user neither sees nor sends them", async () => {
		await client.signIn(area.secondAgent);
		await client.flushOutbox();

		expect(client.getReport(report).sheet).toBeNull();
		expect((await area.getReport(report)).sheet).toBeNull();
	});
});

test("fault 10: a collection after the cancellation ends as collected and is flagged", async () => {
	const report = await area.createReport({ status: "approved" });
	const operation = await area.createOperation({ reports: [report] });
	const client = await createSignedInClient(area.operator);
	const photo = createFile("photo", "collection");
	await client.device.setConnected(false);
	await client.workspace.outbox.enqueue({ type: "start", operationId: operation.id });
	await client.workspace.outbox.enqueue({
		type: "outcome",
		operationId: operation.id,
		reportId: report.id,
		payload: { outcome: "collected", photoId: photo.id },
		files: [photo],
	});
	await area.operator.patch(`/operations/${operation.id}`, {
		status: "cancelled",
		version: operation.version,
	});

	await client.device.setConnected(true);
	await client.flushOutbox();

	expect(client.listItems()).toEqual([]);
	expect(client.getReport(report)).toMatchObject({
		status: "collected",
		collection: { isLate: true },
	});
	expect(await listEvents(area, report, "collected_late")).toHaveLength(1);
});
