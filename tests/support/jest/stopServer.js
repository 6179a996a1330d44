module.exports = async function stopServer() {
	if (globalThis.apiServer) {
		await globalThis.apiServer.stop();
		delete process.env.API_URL;
	}
};
