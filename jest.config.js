// Packages that are published as ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"@gorhom",
	"supercluster",
	"kdbush",
];

const sharedOptions = {
	roots: ["src", "dev", "plugins", "tests"].map((directory) => `<rootDir>/${directory}`),
	testEnvironment: "<rootDir>/tests/support/jest/environment.js",
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/jest/setup.js"],
	transformIgnorePatterns: [
		`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
};

function createAcceptanceProject(platform) {
	return {
		...sharedOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/tests/acceptance/**/*.test.js"],
		globalSetup: "<rootDir>/tests/support/jest/startServer.js",
		globalTeardown: "<rootDir>/tests/support/jest/stopServer.js",
		setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setupAcceptance.js"],
	};
}

module.exports = {
	testTimeout: 120_000,
	// A worker retains the module registry of every file that it has run.
	workerIdleMemoryLimit: "1.5GB",
	projects: [
		{
			...sharedOptions,
			displayName: "unit",
			preset: "jest-expo/ios",
			testMatch: ["<rootDir>/{src,dev,plugins}/**/*.test.js"],
		},
		createAcceptanceProject("ios"),
		createAcceptanceProject("android"),
		{
			...createAcceptanceProject("ios"),
			displayName: "sync",
			testMatch: ["<rootDir>/tests/sync/**/*.test.js"],
			setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setupSync.js"],
		},
	],
};
