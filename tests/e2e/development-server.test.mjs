import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, get } from "node:http";
import { after, before, describe, test } from "node:test";
import { startApiServer } from "../../dev/scripts/api-server.js";
import { findFreePort } from "../../dev/scripts/metro-server.js";
import { ROOT_DIRECTORY } from "../../dev/scripts/processes.js";

async function runDevCommand(settings) {
	const ports = { API_PORT: await findFreePort(), METRO_PORT: await findFreePort() };
	return spawnSync(process.execPath, ["dev/scripts/start.mjs"], {
		cwd: ROOT_DIRECTORY,
		env: { ...process.env, ...ports, ...settings },
		encoding: "utf8",
	});
}

describe("npm run dev", () => {
	test("names a busy port in one line", async (context) => {
		const server = createServer().listen(0);
		context.after(() => server.close());
		await once(server, "listening");
		const { port } = server.address();

		const { status, stderr } = await runDevCommand({ API_PORT: port });

		assert.equal(status, 1);
		assert.match(stderr, new RegExp(`^API_PORT=${port} is unavailable.*\n$`));
	});

	test("names an unreachable database in one line, with its password masked", async () => {
		const port = await findFreePort();

		const { status, stderr } = await runDevCommand({
			DATABASE_URL: `postgresql://user:secret@127.0.0.1:${port}/kerbline`,
		});

		assert.equal(status, 1);
		assert.match(stderr, /^DATABASE_URL=postgresql:\/\/user:\*\*\*@.*Start PostgreSQL.*\n$/);
	});
});

describe("the seeded development server", () => {
	const logins = JSON.parse(readFileSync(`${ROOT_DIRECTORY}/dev/seed/logins.json`, "utf8"));
	let server;
	before(async () => (server = await startApiServer({ isSeeded: true })));
	after(() => server?.stop());

	async function fetchAsRole(role, path) {
		const { email } = logins.users.find((user) => user.role === role && user.hasArea);
		const login = await fetch(`${server.url}/auth/login`, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ email, password: logins.password }),
		});
		const headers = { Authorization: `Bearer ${(await login.json()).accessToken}` };
		return (await fetch(`${server.url}${path}`, { headers })).json();
	}

	const listStatuses = (records) => [...new Set(records.map(({ status }) => status))].sort();

	test("has a report in every status", async () => {
		const { reports } = await fetchAsRole("agent", "/reports");

		assert.deepEqual(listStatuses(reports), [
			"approved",
			"closed_invalid",
			"collected",
			"inspected",
			"new",
			"not_found",
			"scheduled",
			"submitted",
		]);
	});

	test("has an operation in every status", async () => {
		const operations = await fetchAsRole("operator", "/operations");

		assert.deepEqual(listStatuses(operations), ["cancelled", "done", "in_progress", "planned"]);
	});

	// Only Linux routes all of 127.0.0.0/8 without configuration.
	test("refuses /dev to another address", { skip: process.platform !== "linux" }, async () => {
		const request = get(`${server.url}/dev/mail.json`, { localAddress: "127.0.0.2" });

		const [response] = await once(request, "response");
		response.resume();

		assert.equal(response.statusCode, 403);
	});
});
