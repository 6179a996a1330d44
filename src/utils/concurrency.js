/** Returns a function that runs async tasks one at a time, in call order. */
export function createMutex() {
	let lastTask = Promise.resolve();
	return function runExclusive(task) {
		const result = lastTask.then(task);
		lastTask = result.catch(() => {});
		return result;
	};
}

/** Wraps `task` so that calls made while it runs cause exactly one more run, and wait for it. */
export function coalesceCalls(task) {
	let activeRun = null;
	let isRequested = false;

	async function runWhileRequested() {
		try {
			while (isRequested) {
				isRequested = false;
				await task();
			}
		} finally {
			activeRun = null;
		}
	}

	return function requestRun() {
		isRequested = true;
		activeRun ??= runWhileRequested();
		return activeRun;
	};
}

/** Returns 2, 4, 8 … seconds in milliseconds for `attemptCount` 1, 2, 3 …, up to `maxSeconds`. */
export function computeBackoffMs(attemptCount, maxSeconds) {
	return Math.min(2 ** attemptCount, maxSeconds) * 1000;
}
