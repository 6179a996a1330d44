const { CodeGenerator, withAppBuildGradle } = require("expo/config-plugins");

const RELEASE_CHECK = `tasks.matching { it.name == "preReleaseBuild" }.configureEach {
    def manifest = file("src/main/AndroidManifest.xml")
    doFirst {
        if (!manifest.text.contains("com.google.android.geo.API_KEY")) {
            throw new GradleException("GOOGLE_MAPS_API_KEY is not set; set it and run npx expo prebuild again")
        }
    }
}`;

/** Fails an Android release build without a Maps key, which would crash when it shows a map. */
module.exports = function withMapsKeyCheck(config) {
	return withAppBuildGradle(config, (gradleConfig) => {
		gradleConfig.modResults.contents = CodeGenerator.mergeContents({
			src: gradleConfig.modResults.contents,
			newSrc: RELEASE_CHECK,
			tag: "kerbline-maps-key-check",
			anchor: /^dependencies \{/,
			offset: 0,
			comment: "//",
		}).contents;
		return gradleConfig;
	});
};
