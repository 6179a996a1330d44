const { projects, testTimeout } = require("../../../jest.config");

module.exports = {
	...projects.find(({ displayName }) => displayName === "sync"),
	rootDir: "../../..",
	testMatch: ["<rootDir>/dev/stress/phone/*.spec.js"],
	testTimeout,
};
