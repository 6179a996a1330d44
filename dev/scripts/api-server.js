const { createInterface } = require("node:readline");
const { getPythonPath, startProcess } = require("./processes");

const READY_PATTERN = /^Kerbline API ready at (\S+)$/;

/** Starts dev/server.py and resolves once it accepts requests. */
async function startApiServer({
	isTemporary = true,
	isSeeded = false,
	port = 0,
	host = "127.0.0.1",
} = {}) {
	const args = ["-m", "dev.server", "--host", host, "--port", String(port)];
	args.push(isSeeded ? "--seed" : "--no-seed");
	if (isTemporary) args.push("--temporary");
	const { child, exited, stop } = startProcess(getPythonPath(), args, {
		stdio: ["ignore", "pipe", "pipe"],
	});

	let startupErrors = "";
	const collectError = (chunk) => (startupErrors += chunk);
	child.stderr.on("data", collectError);
	const url = await new Promise((resolve, reject) => {
		createInterface({ input: child.stdout }).on("line", (line) => {
			const match = READY_PATTERN.exec(line);
			if (match) resolve(match[1]);
			else process.stdout.write(`${line}\n`);
		});
		child.once("close", (exitCode) => {
			reject(new Error(startupErrors.trim() || `dev.server exited with code ${exitCode}`));
		});
	});
	child.stderr.off("data", collectError);
	process.stderr.write(startupErrors);
	child.stderr.pipe(process.stderr);
	return { url, exited, stop };
}

module.exports = { startApiServer };
