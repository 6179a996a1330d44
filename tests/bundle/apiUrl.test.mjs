import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";

const { transformer } = createRequire(import.meta.url)("../../metro.config.js");

function startBundle({ apiUrl, ...options }) {
	process.env.EXPO_PUBLIC_API_URL = apiUrl;
	return transformer.getTransformOptions(["index.js"], options);
}

test("a release bundle fails on a cleartext API URL", () => {
	const options = { apiUrl: "http://api.example.org", platform: "android", dev: false };

	assert.throws(() => startBundle(options), /EXPO_PUBLIC_API_URL must use https/);
});

test("a release bundle fails without an API URL", () => {
	const options = { apiUrl: "", platform: "ios", dev: false };

	assert.throws(() => startBundle(options), /EXPO_PUBLIC_API_URL must be an http\(s\) URL/);
});

test("a development bundle accepts a cleartext API URL", async () => {
	const options = { apiUrl: "http://192.168.1.20:8000", platform: "ios", dev: true };

	await assert.doesNotReject(startBundle(options));
});

test("the preview's production bundle needs no API URL", async () => {
	await assert.doesNotReject(startBundle({ apiUrl: "", platform: "web", dev: false }));
});
