/** Returns the JSON body, or throws an error that has the response's `status` and `body`. */
async function sendRequest(url, { method, body, headers }) {
	const isJson = body !== undefined && !(body instanceof FormData);
	const response = await fetch(url, {
		method,
		headers: { ...headers, ...(isJson && { "Content-Type": "application/json" }) },
		body: isJson ? JSON.stringify(body) : body,
	});
	const text = await response.text();
	const isJsonResponse = text && response.headers.get("Content-Type")?.includes("json");
	const responseBody = isJsonResponse ? JSON.parse(text) : text;
	if (!response.ok) {
		const error = new Error(`${method} ${url} returned ${response.status}: ${text}`);
		throw Object.assign(error, { status: response.status, body: responseBody });
	}
	return responseBody;
}

/** An API client that is anonymous, or signs in with `credentials` before its first request. */
function createApiClient(apiUrl, credentials) {
	let tokens;

	async function getHeaders() {
		if (!credentials) {
			return {};
		}
		tokens ??= sendRequest(`${apiUrl}/auth/login`, { method: "POST", body: credentials });
		return { Authorization: `Bearer ${(await tokens).accessToken}` };
	}

	const createMethod = (method) => async (path, body) =>
		sendRequest(apiUrl + path, { method, body, headers: await getHeaders() });

	return {
		get: createMethod("GET"),
		post: createMethod("POST"),
		put: createMethod("PUT"),
		patch: createMethod("PATCH"),
		delete: createMethod("DELETE"),
	};
}

module.exports = { createApiClient };
