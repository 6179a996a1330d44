const { getDefaultConfig } = require("expo/metro-config");

const { parseApiUrl } = require("./src/adapters/apiUrl");

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this before each bundle, so an invalid URL fails a phone's release build.
config.transformer.getTransformOptions = (entryFiles, options, getDependenciesOf) => {
	if (!options.dev && options.platform !== "web") {
		parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isDevelopment: false });
	}
	return getTransformOptions(entryFiles, options, getDependenciesOf);
};

module.exports = config;
