import { readFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { startApiServer } from "./api-server.js";
import { findFreePort, startMetro } from "./metro-server.js";
import { runScript } from "./processes.js";

const MAX_PORT = 65535;
// Wi-Fi networks use these ranges; container bridges usually use 172.16.0.0/12.
const PREFERRED_ADDRESS_PREFIXES = ["192.168.", "10.", ""];

async function readPortSetting(name, defaultPort) {
	const value = process.env[name] || String(defaultPort);
	if (!/^[1-9]\d*$/.test(value) || Number(value) > MAX_PORT) {
		throw new Error(`${name}=${value} is not a port. Set it to a number from 1 to ${MAX_PORT}.`);
	}
	try {
		return await findFreePort(Number(value));
	} catch (error) {
		throw new Error(
			`${name}=${value} is unavailable (${error.code}). Stop the process that uses it, or set ${name} to a free port.`,
		);
	}
}

function findLanAddress() {
	const addresses = Object.values(networkInterfaces())
		.flat()
		.filter(({ family, internal }) => family === "IPv4" && !internal)
		.map(({ address }) => address);
	const rankedAddresses = PREFERRED_ADDRESS_PREFIXES.flatMap((prefix) =>
		addresses.filter((address) => address.startsWith(prefix)),
	);
	return rankedAddresses[0] ?? "127.0.0.1";
}

function formatSummary({ previewUrl, phoneUrl, apiUrl, toolsUrl }) {
	const logins = JSON.parse(readFileSync(new URL("../seed/logins.json", import.meta.url), "utf8"));
	const loginLines = logins.users.map(
		({ email, role, hasArea }) => `  ${(hasArea ? role : "no area").padEnd(17)}${email}`,
	);
	return `
Kerbline is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Phone            ${phoneUrl} (open it in a development build)
  API              ${apiUrl}
  Citizen page     ${toolsUrl}/public/
  Mail inbox       ${toolsUrl}/mail

Test logins, all with the password ${logins.password}

${loginLines.join("\n")}
`;
}

await runScript(async () => {
	const apiPort = await readPortSetting("API_PORT", 8000);
	const metroPort = await readPortSetting("METRO_PORT", 8081);
	if (apiPort === metroPort) {
		throw new Error(`API_PORT and METRO_PORT are both ${apiPort}. Set them to different ports.`);
	}
	const lanAddress = findLanAddress();
	const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${apiPort}`;

	// Exiting runs the handlers that terminate both servers, also during their startup.
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

	const api = await startApiServer({
		isTemporary: false,
		isSeeded: true,
		port: apiPort,
		host: "0.0.0.0",
	});
	try {
		const metro = await startMetro({ port: metroPort, apiUrl, isInteractive: true });
		console.log(
			formatSummary({
				previewUrl: metro.url,
				phoneUrl: `http://${lanAddress}:${metroPort}`,
				apiUrl,
				toolsUrl: `${api.url}/dev`,
			}),
		);
		const exitCode = await Promise.race([api.exited, metro.exited]);
		await metro.stop();
		return exitCode ?? 1;
	} finally {
		await api.stop();
	}
});
