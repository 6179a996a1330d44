const { version } = require("./package.json");

const APPLICATION_ID = process.env.APPLICATION_ID || "org.kerbline.app";
const BRAND_BLUE = "#1A6BFF";

const PURPOSE_TEXTS = {
	camera:
		"Kerbline uses the camera to photograph and film the vehicles that you inspect or collect.",
	microphone: "Kerbline records sound with the videos that you take of a vehicle.",
	photos: "Kerbline adds the photos and videos that you choose to a vehicle's report.",
	location: "Kerbline uses your location to place reports and to show how far away a vehicle is.",
};

module.exports = {
	name: "Kerbline",
	slug: "kerbline",
	version,
	scheme: "kerbline",
	// Metro serves the browser preview only when "web" is listed.
	platforms: ["ios", "android", "web"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			LSApplicationQueriesSchemes: ["maps"],
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
			RCTAsyncStorageExcludeFromBackup: true,
		},
	},
	android: {
		package: APPLICATION_ID,
		adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_BLUE },
		allowBackup: false,
		blockedPermissions: [
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.USE_BIOMETRIC",
			"android.permission.USE_FINGERPRINT",
		],
	},
	plugins: [
		[
			"expo-splash-screen",
			{ image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_BLUE },
		],
		[
			"expo-camera",
			{
				cameraPermission: PURPOSE_TEXTS.camera,
				microphonePermission: PURPOSE_TEXTS.microphone,
				barcodeScannerEnabled: false,
			},
		],
		["expo-image-picker", { photosPermission: PURPOSE_TEXTS.photos }],
		[
			"expo-location",
			{
				locationWhenInUsePermission: PURPOSE_TEXTS.location,
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		// Its backup rules also keep files and databases out of Android's device-to-device transfer.
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: true }],
		["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
		[
			"expo-build-properties",
			{
				android: {
					usesCleartextTraffic: false,
					manifestQueries: { intent: [{ action: "VIEW", data: { scheme: "geo" } }] },
				},
			},
		],
		["./plugins/withAsyncStorageSize", { sizeInMegabytes: 200 }],
		"./plugins/withMapsKeyCheck",
		"./plugins/withIosBackupExclusion",
	],
};
