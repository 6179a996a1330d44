const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Retains Node's HTTP globals, which jest-expo replaces with stubs; setup.js restores them. */
module.exports = class HttpEnvironment extends ReactNativeEnvironment {
	constructor(config, context) {
		super(config, context);
		this.global.nodeHttpGlobals = { fetch, FormData };
	}
};
