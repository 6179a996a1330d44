export function callDevice(page, method, ...args) {
	return page.evaluate(
		async ([name, values]) => {
			await window.fakeDevice[name](...values);
		},
		[method, args],
	);
}

export const disconnect = (page) => callDevice(page, "setConnected", false);
export const reconnect = (page) => callDevice(page, "setConnected", true);

/** Leaves every request that matches `filter`, a `{method, path}`, unanswered. */
export function delayRequests(page, filter) {
	return callDevice(page, "delayRequests", { count: Infinity, ...filter });
}

/** Answers every request that matches `filter` with `response`, a `{status, body}`. */
export function stubResponses(page, filter, response) {
	return callDevice(page, "stubResponses", { count: Infinity, ...filter }, response);
}

export function failRequests(page, filter) {
	return stubResponses(page, filter, { status: 503, body: {} });
}

export function setNextDocument(page, name, text) {
	return callDevice(page, "setNextDocumentResult", { name, text, mimeType: "text/plain" });
}

/** The app reads the permission at launch, so this restarts it. */
export async function denyLocation(page) {
	await callDevice(page, "setPermission", "location", "denied");
	await page.reload();
	await page.waitForFunction(() => window.fakeDevice);
}
