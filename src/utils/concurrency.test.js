import { coalesceCalls } from "./concurrency";

/** Makes two calls during the first run, which ends with `finishRun()`, and waits for them. */
async function callDuringFirstRun(task, finishRun) {
	const requestRun = coalesceCalls(task);
	let laterRuns;
	task.mockImplementationOnce(async () => {
		laterRuns = [requestRun(), requestRun()];
		finishRun();
	});
	await requestRun().catch(() => {});
	await Promise.all(laterRuns);
}

test("calls during a run share one more run", async () => {
	const task = jest.fn();

	await callDuringFirstRun(task, () => {});

	expect(task).toHaveBeenCalledTimes(2);
});

test("a failed run does not lose the calls made during it", async () => {
	const task = jest.fn();

	await callDuringFirstRun(task, () => {
		throw new Error("run failed");
	});

	expect(task).toHaveBeenCalledTimes(2);
});
