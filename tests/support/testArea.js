const { timezone } = require("../../dev/seed/town.json");
const { createApiClient } = require("./apiClient");
const { createCaseFactories } = require("./caseFactories");

/**
 * Creates an empty area with its own users: agent, secondAgent, approver, operator, admin,
 * unassigned and unassignedAdmin. Each is an API client with `id`, `email` and `password`.
 */
async function createTestArea(apiUrl = process.env.API_URL) {
	const anonymous = createApiClient(apiUrl);
	const { areaId, center, password, users } = await anonymous.post("/dev/areas", {});
	const clients = Object.fromEntries(
		Object.entries(users).map(([name, user]) => [
			name,
			{ ...user, password, ...createApiClient(apiUrl, { email: user.email, password }) },
		]),
	);
	return {
		id: areaId,
		center,
		anonymous,
		...clients,
		...createCaseFactories({ center, timezone, ...clients }),
	};
}

module.exports = { createTestArea };
