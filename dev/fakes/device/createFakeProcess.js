const PENDING_FOREVER = new Promise(() => {});

/**
 * One launch of the app. After `terminate()`, calls through a bound adapter have no effect and
 * pending ones never settle, so code from a killed app cannot write or send anything.
 */
export function createFakeProcess() {
	let isRunning = true;

	function bindFunction(implementation) {
		return async (...parameters) => {
			if (!isRunning) {
				return PENDING_FOREVER;
			}
			try {
				return await implementation(...parameters);
			} finally {
				if (!isRunning) {
					await PENDING_FOREVER;
				}
			}
		};
	}

	return {
		bindFunction,
		bindAdapter: (adapter) =>
			Object.fromEntries(
				Object.entries(adapter).map(([name, value]) => [name, bindFunction(value)]),
			),
		terminate() {
			isRunning = false;
		},
	};
}
