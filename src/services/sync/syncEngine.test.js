import {
	createDelta,
	createReportRecord,
	openStubWorkspace,
	setUpFakeTimers,
} from "../../../tests/support/stubWorkspace";

let workspace, getDelta, openEventStream;

setUpFakeTimers();

beforeEach(async () => {
	workspace = await openStubWorkspace();
	({ getDelta, openEventStream } = workspace.api.reports);
});

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Makes the next connection succeed with one event, and returns the stream's controls. */
function acceptNextStream() {
	let controller;
	const sendText = (text) => controller.enqueue(new TextEncoder().encode(text));
	openEventStream.mockImplementationOnce(async (signal) => {
		const stream = new ReadableStream({ start: (value) => void (controller = value) });
		signal.addEventListener("abort", () => controller.error(new Error("aborted")));
		sendText("event: change\ndata: {}\n\n");
		return stream;
	});
	return { sendText, close: () => controller.close() };
}

async function connect() {
	workspace.sync.setConnected(true);
	await advanceSeconds(0);
	getDelta.mockClear();
}

test("it polls every 10 seconds while the stream is down", async () => {
	await connect();

	await advanceSeconds(30);

	expect(getDelta).toHaveBeenCalledTimes(3);
});

test("it does not poll while the stream is live", async () => {
	acceptNextStream();
	await connect();

	await advanceSeconds(30);

	expect(workspace.sync.state.get().isLive).toBe(true);
	expect(getDelta).not.toHaveBeenCalled();
});

test("a failed sync is repeated although the stream is live", async () => {
	acceptNextStream();
	await connect();
	getDelta.mockRejectedValueOnce(new Error("timeout"));
	await workspace.sync.requestSync();

	await advanceSeconds(10);

	expect(workspace.sync.state.get().error).toBeNull();
});

test("nothing is requested in the background", async () => {
	await connect();
	openEventStream.mockClear();

	workspace.sync.setInForeground(false);
	await advanceSeconds(60);

	expect(getDelta).not.toHaveBeenCalled();
	expect(openEventStream).not.toHaveBeenCalled();
});

test("an ended stream reconnects and syncs", async () => {
	const stream = acceptNextStream();
	await connect();
	acceptNextStream();

	stream.close();
	await advanceSeconds(1);

	expect(workspace.sync.state.get().isLive).toBe(true);
	expect(getDelta).toHaveBeenCalledTimes(1);
});

test("reconnections wait 1, 2, 4 … 30 seconds", async () => {
	await connect();

	await advanceSeconds(1 + 2 + 4 + 8 + 16 + 30 + 30);

	expect(openEventStream).toHaveBeenCalledTimes(8);
});

test("a stream that is silent for 40 seconds after its last ping is replaced", async () => {
	const stream = acceptNextStream();
	await connect();
	await advanceSeconds(30);
	stream.sendText(": ping\n\n");

	await advanceSeconds(39);
	expect(openEventStream).toHaveBeenCalledTimes(1);
	await advanceSeconds(2);
	expect(openEventStream).toHaveBeenCalledTimes(2);
});

test("empty polls write to storage once a minute", async () => {
	await connect();
	const multiSet = jest.spyOn(workspace.adapters.storage, "multiSet");

	await advanceSeconds(120);

	expect(multiSet).toHaveBeenCalledTimes(2);
});

test("an interrupted first sync resumes after its last stored page", async () => {
	const page = createDelta({
		reports: [createReportRecord("report-1")],
		cursor: "page-1",
		hasMore: true,
	});
	getDelta.mockResolvedValueOnce(page).mockRejectedValueOnce(new Error("timeout"));
	await workspace.sync.requestSync();

	await workspace.sync.requestSync();

	expect(getDelta).toHaveBeenLastCalledWith("page-1");
	expect(workspace.store.reports.listRecords()).toEqual(page.reports);
});
