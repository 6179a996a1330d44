const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{js,mjs}", "tests/**"];
const UI_DIRECTORIES = ["screens", "components", "navigation"].map((name) => `./src/${name}`);
const REACT_DIRECTORIES = [...UI_DIRECTORIES, "./src/hooks", "./src/context"];

const NATIVE_PACKAGES = {
	group: [
		"@react-native-async-storage/async-storage",
		"@react-native-community/datetimepicker",
		"@react-native-community/netinfo",
		"expo/fetch",
		"expo-camera",
		"expo-clipboard",
		"expo-crypto",
		"expo-document-picker",
		"expo-file-system",
		"expo-haptics",
		"expo-image-manipulator",
		"expo-image-picker",
		"expo-location",
		"expo-secure-store",
		"expo-sharing",
		"expo-splash-screen",
		"expo-video",
		"react-native-maps",
		"react-native-view-shot",
	],
	message: "Only src/adapters imports this package; use the adapters object.",
};

const UI_PACKAGES = {
	regex: "^@?(react|expo|gorhom|shopify)",
	message: "src/services and src/domain are independent of React and React Native.",
};

const LAYER_ZONES = [
	{ target: "./src", from: ["./dev", "./tests"], message: "src must not import dev or tests." },
	{
		target: UI_DIRECTORIES,
		from: "./src/services",
		message: "UI modules reach services through src/hooks.",
	},
	{
		target: [...REACT_DIRECTORIES, "./src/services", "./src/domain", "./src/App.js"],
		from: "./src/adapters",
		message: "Adapters are passed in by the entry point.",
	},
	{
		target: ["./src/services", "./src/domain"],
		from: [...REACT_DIRECTORIES, "./src/theme"],
		message: "src/services and src/domain must not import UI modules.",
	},
	{ target: "./src/domain", from: "./src/services", message: "src/domain holds pure functions." },
	{
		target: ["./src/hooks", "./src/components"],
		from: "./src/screens",
		message: "Hooks and shared components must not import screens.",
	},
];

// Node and Chromium have these, so no test would notice that a phone may not.
const UNAVAILABLE_PROPERTIES = [
	...[
		"DisplayNames",
		"ListFormat",
		"Locale",
		"PluralRules",
		"RelativeTimeFormat",
		"Segmenter",
		"supportedValuesOf",
	].map((property) => ({ object: "Intl", property })),
	{ object: "crypto" },
	{ object: "Array", property: "fromAsync" },
	{ property: "groupBy" },
	{ property: "throwIfAborted" },
	{ property: "toSorted" },
].map((restriction) => ({ ...restriction, message: "React Native on Hermes may lack it." }));

function declareGlobals(names) {
	return { globals: Object.fromEntries(names.map((name) => [name, "readonly"])) };
}

module.exports = defineConfig([
	globalIgnores(["server/", "android/", "ios/", "dist/", ".expo/", "dev/.data/", "**/*.d.ts"]),
	expoConfig,
	{ rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
	{
		files: ["src/**", "index.js"],
		ignores: TEST_FILES,
		rules: {
			"import/no-default-export": "error",
			"no-restricted-properties": ["error", ...UNAVAILABLE_PROPERTIES],
			"import/no-restricted-paths": ["error", { basePath: __dirname, zones: LAYER_ZONES }],
		},
	},
	{
		files: ["src/**"],
		ignores: [...TEST_FILES, "src/adapters/**"],
		rules: { "no-restricted-imports": ["error", { patterns: [NATIVE_PACKAGES] }] },
	},
	{
		files: ["src/services/**", "src/domain/**"],
		ignores: TEST_FILES,
		rules: { "no-restricted-imports": ["error", { patterns: [UI_PACKAGES] }] },
	},
	{
		files: ["*.config.js", "plugins/**", "dev/scripts/**", ...TEST_FILES],
		languageOptions: declareGlobals(["__dirname", "Buffer"]),
	},
	{
		files: ["**/*.test.js", "tests/**/*.js"],
		languageOptions: declareGlobals([
			"afterAll",
			"afterEach",
			"beforeAll",
			"beforeEach",
			"describe",
			"expect",
			"jest",
			"test",
		]),
	},
]);
