import { runTransfer } from "./transfer";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startEndlessTransfer(signals = []) {
	const start = jest.fn(() => new Promise(() => {}));
	runTransfer(start, { signals });
	return start.mock.calls[0][0];
}

test("a transfer without progress is aborted after a minute", () => {
	const { signal } = startEndlessTransfer();

	jest.advanceTimersByTime(60000);

	expect(signal.aborted).toBe(true);
});

test("progress restarts the timeout", () => {
	const { signal, onProgress } = startEndlessTransfer();

	jest.advanceTimersByTime(59000);
	onProgress(0.1);
	jest.advanceTimersByTime(59000);

	expect(signal.aborted).toBe(false);
});

test("the caller's signal aborts the transfer", () => {
	const controller = new AbortController();
	const { signal } = startEndlessTransfer([controller.signal]);

	controller.abort();

	expect(signal.aborted).toBe(true);
});
