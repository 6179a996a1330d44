function createNetworkError() {
	return new TypeError("Network request failed");
}

function rejectOnAbort(signal) {
	return new Promise((resolve, reject) => {
		signal.throwIfAborted();
		signal.addEventListener("abort", () => reject(signal.reason));
	});
}

/** Real HTTP behind a connection that can be switched off, with fault injection. */
export function createFakeNetwork(settings) {
	const interceptors = new Set();
	const openRequests = new Map();
	const requests = [];

	function abortRequests() {
		[...openRequests.keys()].forEach((controller) => controller.abort(createNetworkError()));
		openRequests.clear();
	}

	settings.subscribe("isConnected", (isConnected) => isConnected || abortRequests());

	async function sendRequest(request, controller) {
		const response = await fetch(request, { signal: controller.signal });
		if (!response.headers.get("Content-Type")?.startsWith("text/event-stream")) {
			await response.clone().arrayBuffer();
			openRequests.delete(controller);
		}
		return response;
	}

	async function fetchThroughNetwork(input, options) {
		const request = new Request(input, options);
		request.signal.throwIfAborted();
		if (!settings.get("isConnected")) {
			throw createNetworkError();
		}
		const controller = new AbortController();
		// Node drops the abort listeners of a garbage-collected Request, so the map retains both.
		openRequests.set(controller, [input, request]);
		request.signal.addEventListener("abort", () => controller.abort(request.signal.reason));

		const summary = { method: request.method, path: new URL(request.url).pathname };
		requests.push(summary);
		const send = [...interceptors].reduce(
			(next, interceptor) => () => interceptor(summary, next),
			() => sendRequest(request, controller),
		);
		return Promise.race([send(), rejectOnAbort(controller.signal)]);
	}

	function interceptRequests(interceptor) {
		interceptors.add(interceptor);
		return () => interceptors.delete(interceptor);
	}

	function interceptMatches({ method, path = "", count = 1 } = {}, handleRequest) {
		let matchCount = 0;
		const remove = interceptRequests((request, send) => {
			const isMatch = (!method || request.method === method) && request.path.match(path);
			if (!isMatch || matchCount >= count) {
				return send();
			}
			matchCount += 1;
			return handleRequest(send);
		});
		return { remove, getMatchCount: () => matchCount };
	}

	const controls = {
		requests,
		interceptRequests,

		dropRequests: (filter) => interceptMatches(filter, () => Promise.reject(createNetworkError())),

		dropResponses: (filter) =>
			interceptMatches(filter, async (send) => {
				await send();
				throw createNetworkError();
			}),

		/** Matching requests are not sent until `release()` is called. */
		delayRequests(filter) {
			let release;
			const released = new Promise((resolve) => {
				release = resolve;
			});
			return { ...interceptMatches(filter, (send) => released.then(send)), release };
		},

		stubResponses: (filter, { status, body }) =>
			interceptMatches(filter, async () => Response.json(body, { status })),
	};

	return { fetch: fetchThroughNetwork, abortRequests, controls };
}
