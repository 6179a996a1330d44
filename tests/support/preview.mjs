import { accessSync, constants, readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

import { startApiServer } from "../../dev/scripts/api-server.js";
import { startMetro } from "../../dev/scripts/metro-server.js";
import { createTestArea } from "./testArea.js";

const LOGINS_URL = new URL("../../dev/seed/logins.json", import.meta.url);
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const BUNDLE_TIMEOUT_MS = 300_000;

function isExecutable(filePath) {
	try {
		accessSync(filePath, constants.X_OK);
		return true;
	} catch {
		return false;
	}
}

export function findChromium() {
	const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
		CHROMIUM_NAMES.map((name) => path.join(directory, name)),
	);
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
	if (!executablePath) {
		throw new Error(`none of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
	}
	return executablePath;
}

function getDemoCredentials(role) {
	const logins = JSON.parse(readFileSync(LOGINS_URL, "utf8"));
	const user = logins.users.find((user) => (user.hasArea ? user.role : "unassigned") === role);
	return { email: user.email, password: logins.password };
}

export async function signIn(page, { email, password }) {
	const passwordField = page.getByLabel("Password", { exact: true });
	await page.getByLabel("Email", { exact: true }).fill(email);
	await passwordField.fill(password);
	await page.getByRole("button", { name: "Sign in", exact: true }).click();
	await passwordField.waitFor({ state: "detached" });
}

/** Starts Chromium, a temporary API and Metro. API_URL and PREVIEW_URL name running ones to use. */
export async function startPreview({ isSeeded = true } = {}) {
	const servers = [];
	const pageErrors = [];
	const stopServers = () => Promise.all(servers.map((server) => server.stop()));

	async function getServerUrl(runningUrl, startServer) {
		if (runningUrl) {
			return runningUrl;
		}
		servers.push(await startServer());
		return servers.at(-1).url;
	}

	let apiUrl, previewUrl, browser;
	try {
		apiUrl = await getServerUrl(process.env.API_URL, () => startApiServer({ isSeeded }));
		previewUrl = await getServerUrl(process.env.PREVIEW_URL, () => startMetro({ apiUrl }));
		browser = await chromium.launch({ executablePath: findChromium() });
	} catch (error) {
		await stopServers();
		throw error;
	}

	/**
	 * Opens the app on a new phone, signed in as the demo user with `role` or as `email`, or signed
	 * out without either. Other options go to Playwright's `newPage`. An uncaught error closes the
	 * page, which fails its next action.
	 */
	async function openApp({ role, email, password, width = 390, height = 844, ...options } = {}) {
		const page = await browser.newPage({ viewport: { width, height }, ...options });
		page.on("pageerror", (error) => {
			pageErrors.push(error);
			page.close({ reason: `uncaught error in the app: ${error.stack}` });
		});
		const query = new URLSearchParams({ apiUrl, systemBars: "" });
		const [bundleResponse] = await Promise.all([
			page.waitForResponse(/index\.bundle/, { timeout: BUNDLE_TIMEOUT_MS }),
			page.goto(`${previewUrl}/phone.html?${query}`, { timeout: BUNDLE_TIMEOUT_MS }),
		]);
		if (!bundleResponse.ok()) {
			const { message } = await (await fetch(bundleResponse.url())).json();
			throw new Error(`Metro returned ${bundleResponse.status()}: ${message}`);
		}
		await page.waitForFunction(() => window.fakeDevice);
		if (role || email) {
			await signIn(page, role ? getDemoCredentials(role) : { email, password });
		}
		return page;
	}

	async function stop() {
		await browser.close();
		await stopServers();
		if (pageErrors.length > 0) {
			throw new AggregateError(pageErrors, `uncaught errors in the app: ${pageErrors.join("; ")}`);
		}
	}

	return {
		apiUrl,
		previewUrl,
		browser,
		openApp,
		createTestArea: () => createTestArea(apiUrl),
		stop,
	};
}
