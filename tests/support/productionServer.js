const { execFile } = require("node:child_process");
const { randomBytes } = require("node:crypto");
const { once } = require("node:events");
const { mkdtemp, rm } = require("node:fs/promises");
const { createServer } = require("node:net");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { createInterface } = require("node:readline");
const { setTimeout: sleep } = require("node:timers/promises");
const { promisify } = require("node:util");

const { SERVER_DIRECTORY, getPythonPath, startProcess } = require("../../dev/scripts/processes");

const HEALTH_POLL_INTERVAL_MS = 200;

/** Starts a module of dev/. `readLine` resolves with each line of its output in turn. */
function startDevModule(moduleName) {
	const started = startProcess(getPythonPath(), ["-m", moduleName], {
		stdio: ["pipe", "pipe", "inherit"],
	});
	const lines = createInterface({ input: started.child.stdout })[Symbol.asyncIterator]();

	async function readLine() {
		const { done, value } = await lines.next();
		if (done) throw new Error(`${moduleName} exited before printing the expected line`);
		return value;
	}

	return { ...started, readLine };
}

async function findFreePort() {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
}

async function waitUntilHealthy(url, child) {
	let log = "";
	for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (log += chunk));
	while (child.exitCode === null && child.signalCode === null) {
		const response = await fetch(`${url}/health`).catch(() => null);
		if (response?.ok) return;
		await sleep(HEALTH_POLL_INTERVAL_MS);
	}
	throw new Error(`serve exited with code ${child.exitCode}: ${log}`);
}

/**
 * Runs `python -m kerbline migrate` and `serve` on an empty database, with mail going to an SMTP
 * server on loopback. `runCommand(...args)` runs another command with the same settings, and
 * `receiveMail()` resolves with the next `{to, subject, text, html}`.
 */
async function startProductionServer() {
	const cleanups = [];
	async function stop() {
		while (cleanups.length > 0) await cleanups.pop()();
	}

	try {
		const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kerbline-media-"));
		cleanups.push(() => rm(mediaDirectory, { recursive: true }));
		const database = startDevModule("dev.temporary_database");
		cleanups.push(() => {
			database.child.stdin.end();
			return database.exited;
		});
		const smtpServer = startDevModule("dev.fakes.smtp_server");
		cleanups.push(smtpServer.stop);
		const readSmtpMessage = async () => JSON.parse(await smtpServer.readLine());

		const port = await findFreePort();
		const url = `http://127.0.0.1:${port}`;
		const env = {
			...process.env,
			DATABASE_URL: await database.readLine(),
			SECRET_KEY: randomBytes(32).toString("hex"),
			PUBLIC_URL: url,
			MEDIA_DIRECTORY: mediaDirectory,
			SMTP_HOST: "127.0.0.1",
			SMTP_PORT: String((await readSmtpMessage()).port),
			SMTP_SECURITY: "none",
			MAIL_FROM: "Kerbline <kerbline@kerbline.example>",
		};
		const options = { cwd: SERVER_DIRECTORY, env };
		const runCommand = (...args) =>
			promisify(execFile)(getPythonPath(), ["-m", "kerbline", ...args], options);

		await runCommand("migrate");
		const serveArgs = ["-m", "kerbline", "serve", "--port", String(port)];
		const server = startProcess(getPythonPath(), serveArgs, options);
		cleanups.push(server.stop);
		await waitUntilHealthy(url, server.child);
		return { url, runCommand, receiveMail: readSmtpMessage, stop };
	} catch (error) {
		await stop();
		throw error;
	}
}

module.exports = { startProductionServer };
