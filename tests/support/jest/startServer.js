const { startApiServer } = require("../../../dev/scripts/api-server");

/** Starts one API server for the whole run, unless API_URL names a running one. */
module.exports = async function startServer() {
	if (!process.env.API_URL) {
		globalThis.apiServer = await startApiServer({ isTemporary: true, isSeeded: false, port: 0 });
		process.env.API_URL = globalThis.apiServer.url;
	}
};
