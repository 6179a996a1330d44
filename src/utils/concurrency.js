/** Returns a function that runs async tasks one at a time, in call order. */
export function createMutex() {
	let lastTask = Promise.resolve();
	return function runExclusive(task) {
		const result = lastTask.then(task);
		lastTask = result.catch(() => {});
		return result;
	};
}

/** Wraps `task` so that calls made while it runs share exactly one more run, and wait for it. */
export function coalesceCalls(task) {
	const runExclusive = createMutex();
	let nextRun = null;

	return function requestRun() {
		nextRun ??= runExclusive(() => {
			nextRun = null;
			return task();
		});
		return nextRun;
	};
}

/** Returns 2, 4, 8 … seconds in milliseconds for `attemptCount` 1, 2, 3 …, up to `maxSeconds`. */
export function computeBackoffMs(attemptCount, maxSeconds) {
	return Math.min(2 ** attemptCount, maxSeconds) * 1000;
}
