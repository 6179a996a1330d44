const STALL_TIMEOUT_MS = 60000;

/**
 * Calls `start({signal, onProgress})` and aborts that signal when one of `signals` aborts or
 * no progress is reported for a minute. A transfer that keeps moving has no time limit.
 */
export async function runTransfer(start, { signals, onProgress }) {
	const controller = new AbortController();
	let timer = setTimeout(abort, STALL_TIMEOUT_MS);

	function abort() {
		clearTimeout(timer);
		controller.abort();
	}

	function handleProgress(fraction) {
		clearTimeout(timer);
		timer = setTimeout(abort, STALL_TIMEOUT_MS);
		onProgress?.(fraction);
	}

	if (signals.some((signal) => signal?.aborted)) abort();
	signals.forEach((signal) => signal?.addEventListener("abort", abort));
	try {
		return await start({ signal: controller.signal, onProgress: handleProgress });
	} finally {
		clearTimeout(timer);
		signals.forEach((signal) => signal?.removeEventListener("abort", abort));
	}
}
