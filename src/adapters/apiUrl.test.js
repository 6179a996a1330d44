import { parseApiUrl } from "./apiUrl";

const RELEASE = { isDevelopment: false };

test.each([
	["https://api.example.org/", "https://api.example.org"],
	["https://example.org/kerbline/", "https://example.org/kerbline"],
	["http://localhost:8000", "http://localhost:8000"],
	["http://127.0.0.1:8000", "http://127.0.0.1:8000"],
])("a release accepts %s", (value, expected) => {
	expect(parseApiUrl(value, RELEASE)).toBe(expected);
});

test.each([
	"http://api.example.org",
	"http://localhost.example.org",
	"http://127.0.0.1.example.org",
])("a release rejects the cleartext URL %s", (value) => {
	expect(() => parseApiUrl(value, RELEASE)).toThrow("EXPO_PUBLIC_API_URL must use https");
});

test("development accepts a cleartext URL on the local network", () => {
	const value = "http://192.168.1.20:8000";

	expect(parseApiUrl(value, { isDevelopment: true })).toBe(value);
});

test.each([undefined, "", "api.example.org", "https://"])("%p is rejected by name", (value) => {
	expect(() => parseApiUrl(value, RELEASE)).toThrow("EXPO_PUBLIC_API_URL must be an http(s) URL");
});
