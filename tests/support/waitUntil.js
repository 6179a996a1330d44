const { setTimeout } = require("node:timers/promises");

const TIMEOUT_MS = 30_000;
const INTERVAL_MS = 20;

/** Resolves with the first truthy result of `getResult`. */
async function waitUntil(getResult) {
	const deadline = Date.now() + TIMEOUT_MS;
	while (Date.now() < deadline) {
		const result = await getResult();
		if (result) return result;
		await setTimeout(INTERVAL_MS);
	}
	throw new Error(`condition is still false after ${TIMEOUT_MS} ms: ${getResult}`);
}

module.exports = { waitUntil };
