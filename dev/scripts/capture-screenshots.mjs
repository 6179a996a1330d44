// Usage: npm run capture-screenshots -- [feature[/scene name pattern]]...
import { readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { listSeriousFindings } from "../../tests/support/accessibility.mjs";
import { startPreview } from "../../tests/support/preview.mjs";
import { writeContactSheets } from "../screenshots/contactSheet.mjs";

const SCENES_URL = new URL("../screenshots/scenes/", import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../screenshots/", import.meta.url));
const RENDER_DELAY_MS = 600;
const CONCURRENT_FEATURE_COUNT = 3;
const VARIANTS = [
	{ name: "light", colorScheme: "light", width: 390, height: 844 },
	{ name: "dark", colorScheme: "dark", width: 390, height: 844 },
	{ name: "320", colorScheme: "light", width: 320, height: 640, isForMainScenes: true },
	{ name: "430", colorScheme: "dark", width: 430, height: 932, isForMainScenes: true },
	{ name: "large-text", colorScheme: "light", width: 390, height: 844, isForMainScenes: true },
];

/** Runs in the page and approximates a 200% system font scale, which spares icons and tab labels. */
function doubleTextSize() {
	const styles = [...document.querySelectorAll("[dir=auto], input, textarea")]
		.filter((element) => !element.closest("[role=tablist]"))
		.map((element) => ({ element, computedStyle: getComputedStyle(element) }))
		.filter(({ computedStyle }) => computedStyle.fontFamily.includes("Inter"))
		.map(({ element, computedStyle: { fontSize, lineHeight } }) => ({
			element,
			fontSize,
			lineHeight,
		}));
	for (const { element, fontSize, lineHeight } of styles) {
		element.style.fontSize = `calc(${fontSize} * 2)`;
		element.style.lineHeight = `calc(${lineHeight} * 2)`;
	}
}

function reportProblem(scenePath, problem) {
	console.error(`${scenePath}: ${problem}`);
	process.exitCode = 1;
}

async function captureScene(preview, feature, scene) {
	const scenePath = path.join(feature, scene.name);
	const user = scene.getUser ? await scene.getUser(preview) : { role: scene.role };
	const page = await preview.openApp({
		role: user.role,
		email: user.email,
		password: user.password,
	});
	const imagePaths = [];
	try {
		await scene.prepare?.(page, preview);
		for (const { name, colorScheme, width, height, isForMainScenes } of VARIANTS) {
			if (isForMainScenes && !scene.isMain) continue;
			await page.emulateMedia({ colorScheme });
			await page.setViewportSize({ width, height });
			if (name === "large-text") await page.evaluate(doubleTextSize);
			await page.waitForTimeout(RENDER_DELAY_MS);
			imagePaths.push(path.join(OUTPUT_DIRECTORY, `${scenePath}-${name}.png`));
			await page.screenshot({ path: imagePaths.at(-1) });
			const findings = isForMainScenes ? [] : await listSeriousFindings(page);
			findings.forEach((finding) => reportProblem(`${scenePath}-${name}`, finding));
		}
	} catch (error) {
		reportProblem(scenePath, error.message);
		if (!page.isClosed()) {
			imagePaths.push(path.join(OUTPUT_DIRECTORY, `${scenePath}-failed.png`));
			await page.screenshot({ path: imagePaths.at(-1) });
		}
	}
	await page.close();
	return imagePaths;
}

async function captureFeature(preview, selector) {
	const [feature, namePattern = ""] = selector.split("/");
	const { scenes } = await import(new URL(`${feature}.mjs`, SCENES_URL));
	const imagePaths = [];
	for (const scene of scenes.filter(({ name }) => new RegExp(namePattern).test(name))) {
		imagePaths.push(...(await captureScene(preview, feature, scene)));
	}
	await writeContactSheets(preview.browser, imagePaths, path.join(OUTPUT_DIRECTORY, feature));
}

/** Concurrent calls share the `selectors` iterator, so each feature is captured once. */
async function captureFeatures(preview, selectors) {
	for (const selector of selectors) await captureFeature(preview, selector);
}

const requestedSelectors = process.argv.slice(2);
const allFeatures = readdirSync(SCENES_URL).map((fileName) => path.basename(fileName, ".mjs"));
const selectors = (requestedSelectors.length > 0 ? requestedSelectors : allFeatures).values();
const preview = await startPreview();
try {
	await Promise.all(
		Array.from({ length: CONCURRENT_FEATURE_COUNT }, () => captureFeatures(preview, selectors)),
	);
} finally {
	await preview.stop();
}
