const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's limit on the AsyncStorage database, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
	return withGradleProperties(config, (gradleConfig) => {
		gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(sizeInMegabytes),
		);
		return gradleConfig;
	});
};
