const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const PROJECT_FILES = ["app.config.js", "package.json", "assets", "plugins"];

let projectDirectory, infoPlist, manifest, gradleProperties;

function runExpo(args) {
	return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd: projectDirectory,
		encoding: "utf8",
		stdio: "pipe",
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", GOOGLE_MAPS_API_KEY: "maps-key" },
	});
}

const readProjectFile = (name) => readFileSync(path.join(projectDirectory, name), "utf8");

beforeAll(() => {
	projectDirectory = mkdtempSync(path.join(tmpdir(), "kerbline-prebuild-"));
	for (const name of PROJECT_FILES) {
		cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
	}
	symlinkSync(
		path.join(ROOT_DIRECTORY, "node_modules"),
		path.join(projectDirectory, "node_modules"),
		"junction",
	);
	runExpo(["prebuild", "--no-install"]);
	const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
	const { ios, android } = config._internal.modResults;
	infoPlist = ios.infoPlist;
	manifest = android.manifest.manifest;
	gradleProperties = android.gradleProperties;
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
	test("requests only the camera, microphone, photos and location in use", () => {
		// The development client strips its local network entry from release builds.
		const purposeTexts = Object.entries(infoPlist).filter(
			([key]) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
		);

		expect(Object.fromEntries(purposeTexts)).toEqual({
			NSCameraUsageDescription: expect.stringMatching(/^Kerbline /),
			NSMicrophoneUsageDescription: expect.stringMatching(/^Kerbline /),
			NSPhotoLibraryUsageDescription: expect.stringMatching(/^Kerbline /),
			NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Kerbline /),
		});
	});

	test("opens kerbline links", () => {
		expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("kerbline");
	});

	test("can query the maps scheme", () => {
		expect(infoPlist.LSApplicationQueriesSchemes).toContain("maps");
	});

	test("refuses cleartext to internet hosts", () => {
		expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
	});

	test("excludes storage and documents from backups", () => {
		expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
		expect(readProjectFile("ios/Kerbline/AppDelegate.swift")).toMatch(
			/isExcludedFromBackup = true/,
		);
	});
});

describe("Android", () => {
	test("requests only the permissions in use", () => {
		const names = manifest["uses-permission"]
			.filter(({ $ }) => $["tools:node"] !== "remove")
			.map(({ $ }) => $["android:name"].replace("android.permission.", ""));

		expect(names.sort()).toEqual([
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"CAMERA",
			"INTERNET",
			"RECORD_AUDIO",
			"VIBRATE",
		]);
	});

	test("opens kerbline links", () => {
		const filters = manifest.application[0].activity[0]["intent-filter"];

		expect(filters.flatMap(({ data }) => data)).toContainEqual({
			$: { "android:scheme": "kerbline" },
		});
	});

	test("can query the geo scheme", () => {
		const intents = manifest.queries[0].intent;

		expect(intents.flatMap(({ data }) => data)).toContainEqual({ $: { "android:scheme": "geo" } });
	});

	test("refuses cleartext", () => {
		expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
	});

	test("excludes case data from backups and device transfers", () => {
		expect(manifest.application[0].$).toMatchObject({
			"android:allowBackup": "false",
			"android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
		});
	});

	test("raises the AsyncStorage limit", () => {
		expect(gradleProperties).toContainEqual({
			type: "property",
			key: "AsyncStorage_db_size_in_MB",
			value: "200",
		});
	});

	test("takes the Maps key from GOOGLE_MAPS_API_KEY", () => {
		expect(manifest.application[0]["meta-data"]).toContainEqual({
			$: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
		});
	});

	test("checks the Maps key before a release build", () => {
		expect(readProjectFile("android/app/build.gradle")).toMatch(
			/preReleaseBuild.*GradleException\("GOOGLE_MAPS_API_KEY is not set/s,
		);
	});
});
