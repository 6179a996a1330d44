import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { ROOT_DIRECTORY } from "../../dev/scripts/processes.js";

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "kerbline-export-"));
const readOutput = (name) => readFileSync(path.join(outputDirectory, name));

function getBundlePath(platform) {
	return JSON.parse(readOutput("metadata.json")).fileMetadata[platform].bundle;
}

function getSourcePaths(platform) {
	return JSON.parse(readOutput(`${getBundlePath(platform)}.map`)).sources;
}

before(() => {
	const args = [
		createRequire(import.meta.url).resolve("expo/bin/cli"),
		"export",
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
		...["--source-maps", "--output-dir", outputDirectory],
		...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
	];
	execFileSync(process.execPath, args, {
		cwd: ROOT_DIRECTORY,
		env: {
			...process.env,
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_PUBLIC_API_URL: "https://api.example.org",
		},
	});
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
	describe(`the ${platform} bundle`, () => {
		test("is Hermes bytecode", { skip: !HAS_HERMES_COMPILER }, () => {
			assert.equal(readOutput(getBundlePath(platform)).toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
		});

		test("contains the device adapters", () => {
			assert.ok(getSourcePaths(platform).includes("/src/adapters/createDeviceAdapters.js"));
		});

		test("contains no module from dev or tests", () => {
			const developmentPaths = getSourcePaths(platform).filter((sourcePath) =>
				/^\/(dev|tests)\/|\/react-native-web\//.test(sourcePath),
			);

			assert.deepEqual(developmentPaths, []);
		});

		test("contains no demo password", () => {
			const { password } = JSON.parse(
				readFileSync(path.join(ROOT_DIRECTORY, "dev/seed/logins.json")),
			);

			assert.equal(readOutput(getBundlePath(platform)).includes(password), false);
		});
	});
}
