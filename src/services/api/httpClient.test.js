import { createHttpClient } from "./httpClient";

function requestResponse({ status, contentType = "application/json", text }) {
	const headers = new Headers({ "Content-Type": contentType });
	const fetch = async () => ({ status, headers, text: async () => text });
	return createHttpClient({ adapters: { apiUrl: "https://api.example.org", fetch } }).get("/me");
}

test.each([
	[200, ""],
	[200, '{"id": "a'],
	[409, '{"code": "version_conf'],
])("a %i response truncated to %p is a network error", async (status, text) => {
	await expect(requestResponse({ status, text })).rejects.toMatchObject({ code: "network_error" });
});

test("a 204 response resolves with null", async () => {
	await expect(requestResponse({ status: 204, text: "" })).resolves.toBeNull();
});

test("a proxy's HTML error page keeps its status", async () => {
	const response = { status: 413, contentType: "text/html", text: "<h1>Too large</h1>" };

	await expect(requestResponse(response)).rejects.toMatchObject({ status: 413 });
});
