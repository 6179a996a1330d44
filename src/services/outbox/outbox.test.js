import { addMedia, openForm, saveDrawing, saveSheet } from "../../../tests/support/edits";
import {
	createReportRecord,
	openStubWorkspace,
	setUpFakeTimers,
} from "../../../tests/support/stubWorkspace";

const report = createReportRecord("report-1");
const otherReport = createReportRecord("report-2");

let workspace, outbox;

setUpFakeTimers();

beforeEach(async () => {
	workspace = await openStubWorkspace({ reports: [report, otherReport] });
	outbox = workspace.outbox;
});

test("a replacement is stored in place of the item, with a new idempotency key", async () => {
	const firstItem = await saveSheet(workspace, report, { make: "Ford" });
	await saveSheet(workspace, report, { make: "Fiat" });

	const items = (await openStubWorkspace({ device: workspace.device })).outbox.listItems();

	expect(items).toMatchObject([{ payload: { make: "Fiat" } }]);
	expect(items[0].id).not.toBe(firstItem.id);
});

test("a replaced item's file is deleted", async () => {
	await saveDrawing(workspace, report, []);
	const { files } = await saveDrawing(workspace, report, []);

	expect(workspace.device.tables.files.getKeys()).toEqual([files[0].path]);
});

test("an item that cannot be stored leaves no file", async () => {
	await workspace.device.setStorageFailure(/outbox/);

	await expect(addMedia(workspace, report)).rejects.toThrow("Local write failed");

	expect(workspace.device.tables.files.getKeys()).toEqual([]);
});

test("a form that opens while the acknowledged item is being removed is rebased", async () => {
	const item = await saveSheet(workspace, report, { make: "Ford" });
	const { storage } = workspace.adapters;
	const { multiRemove } = storage;
	let form;
	jest.spyOn(storage, "multiRemove").mockImplementationOnce((keys) => {
		form = openForm(workspace, { type: "sheet", reportId: report.id });
		return multiRemove(keys);
	});

	await outbox.acknowledgeItem(item.id, { ...item.payload, version: 1 });

	expect((await form.save()).base).toMatchObject({ version: 1 });
});

test("a refused save is dropped when a later save of its record holds its values", async () => {
	const item = await saveSheet(workspace, report, { plate: "A" });
	await outbox.beginAttempt(item.id);
	await saveSheet(workspace, report, { make: "Ford" });

	await outbox.recordRefusal(item.id, { code: "validation_failed" });

	expect(outbox.listItems()).toMatchObject([
		{ state: "pending", payload: { plate: "A", make: "Ford" } },
	]);
});

test("a retried submit follows the items that were queued after its refusal", async () => {
	const item = await outbox.enqueue({ type: "submit", reportId: report.id });
	await outbox.recordRefusal(item.id, { code: "incomplete_report" });
	await saveSheet(workspace, report, { make: "Ford" });

	await outbox.retryItem(item.id);

	expect(outbox.listItems().map(({ type }) => type)).toEqual(["sheet", "submit"]);
});

test("a report's view keeps its identity when another report's items change", async () => {
	await saveSheet(workspace, report, { make: "Ford" });
	const view = workspace.reportViews.getReport(report.id);

	await saveSheet(workspace, otherReport, { make: "Fiat" });

	expect(workspace.reportViews.getReport(report.id)).toBe(view);
});
