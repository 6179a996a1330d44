const { once } = require("node:events");
const { createServer } = require("node:net");
const { setTimeout } = require("node:timers/promises");
const { startProcess } = require("./processes");

const POLL_INTERVAL_MS = 250;

/** Returns `port`, or a free port for 0. Rejects with EADDRINUSE when `port` is busy. */
async function findFreePort(port = 0) {
	const server = createServer().listen(port);
	await once(server, "listening");
	const freePort = server.address().port;
	await once(server.close(), "close");
	return freePort;
}

async function isMetroRunning(url) {
	try {
		const response = await fetch(`${url}/status`);
		return (await response.text()) === "packager-status:running";
	} catch {
		return false;
	}
}

/**
 * Starts Metro, which serves the phone bundles and the browser preview.
 * With `isInteractive` it takes the terminal, prints the QR code and reloads on changes.
 */
async function startMetro({ port = 0, apiUrl, isInteractive = false }) {
	const metroPort = await findFreePort(port);
	const args = [require.resolve("expo/bin/cli"), "start", "--dev-client", "--port", `${metroPort}`];
	const { child, exited, stop } = startProcess(process.execPath, args, {
		stdio: isInteractive ? "inherit" : ["ignore", "ignore", "inherit"],
		env: {
			...process.env,
			...(isInteractive ? {} : { CI: "1" }),
			EXPO_NO_TELEMETRY: "1",
			EXPO_NO_TYPESCRIPT_SETUP: "1",
			EXPO_OFFLINE: "1",
			EXPO_PUBLIC_API_URL: apiUrl,
			EXPO_PUBLIC_FOLDER: "dev/preview/public",
		},
	});

	const url = `http://localhost:${metroPort}`;
	while (!(await isMetroRunning(url))) {
		const exitStatus = child.exitCode ?? child.signalCode;
		if (exitStatus !== null) throw new Error(`Metro exited with ${exitStatus} during startup`);
		await setTimeout(POLL_INTERVAL_MS);
	}
	return { url, exited, stop };
}

module.exports = { findFreePort, startMetro };
