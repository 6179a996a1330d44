import { createFile, saveSheet } from "../../../tests/support/edits";
import {
	createReportRecord,
	openStubWorkspace,
	setUpFakeTimers,
} from "../../../tests/support/stubWorkspace";
import { ApiError, NetworkError } from "../errors";

const report = createReportRecord("report-1");
const networkError = new NetworkError(new Error("timeout"));

let workspace, api;

setUpFakeTimers();

beforeEach(async () => {
	workspace = await openStubWorkspace({ reports: [report] });
	api = workspace.api;
});

async function connectSender() {
	workspace.sender.setConnected(true);
	await jest.advanceTimersByTimeAsync(0);
}

async function sendSheet() {
	await saveSheet(workspace, report, { make: "Ford" });
	await connectSender();
}

test("retries wait 2, 4, 8 … 300 seconds", async () => {
	const startTime = Date.now();
	const attemptSeconds = [];
	api.inspections.saveSheet.mockImplementation(async () => {
		attemptSeconds.push((Date.now() - startTime) / 1000);
		throw networkError;
	});

	await sendSheet();
	await jest.advanceTimersByTimeAsync(1110 * 1000);

	const delays = attemptSeconds.slice(1).map((seconds, index) => seconds - attemptSeconds[index]);
	expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("a returning connection ends the backoff", async () => {
	api.inspections.saveSheet.mockRejectedValueOnce(networkError);
	await sendSheet();

	await connectSender();

	expect(workspace.outbox.listItems()).toEqual([]);
});

test.each([401, 408, 429, 500, 503, 507])(
	"status %i is retried with the same key",
	async (status) => {
		api.inspections.saveSheet.mockRejectedValueOnce(new ApiError(status, null));
		await sendSheet();

		await jest.advanceTimersByTimeAsync(2000);

		const [firstCall, secondCall] = api.inspections.saveSheet.mock.calls;
		expect(secondCall).toEqual(firstCall);
	},
);

test.each([400, 403, 404, 409, 413, 422])("status %i stops the item", async (status) => {
	api.inspections.saveSheet.mockRejectedValue(new ApiError(status, null));
	await sendSheet();

	await jest.advanceTimersByTimeAsync(600 * 1000);

	expect(workspace.outbox.listItems()).toMatchObject([{ state: "failed", attempts: 1 }]);
});

test("an item is not sent while its attempt cannot be stored", async () => {
	await saveSheet(workspace, report, { make: "Ford" });
	await workspace.device.setStorageFailure(true);

	await connectSender();

	expect(api.inspections.saveSheet).not.toHaveBeenCalled();
});

test("discarding an item aborts its upload and does not send its payload", async () => {
	let finishUpload;
	api.media.uploadMedia.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
	api.inspections.placeNotice = jest.fn();
	const files = [createFile("photo", "notice")];
	const item = await workspace.outbox.enqueue({ type: "notice", reportId: report.id, files });
	await connectSender();

	await workspace.outbox.discardItem(item.id);
	finishUpload(files[0]);
	await jest.advanceTimersByTimeAsync(0);

	expect(api.media.uploadMedia.mock.calls[0][0].signal.aborted).toBe(true);
	expect(api.inspections.placeNotice).not.toHaveBeenCalled();
});
