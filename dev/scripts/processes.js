const { spawn, spawnSync } = require("node:child_process");
const { once } = require("node:events");
const { existsSync } = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = path.join(
	SERVER_DIRECTORY,
	".venv",
	process.platform === "win32" ? "Scripts/python.exe" : "bin/python",
);

function getPythonPath() {
	if (!existsSync(PYTHON_PATH)) {
		throw new Error(
			"The virtual environment server/.venv is missing. Create it with: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
		);
	}
	return PYTHON_PATH;
}

/** Runs a command to completion on this terminal and returns its exit code. */
function runCommand(command, args, cwd = ROOT_DIRECTORY) {
	const { status, error } = spawnSync(command, args, { cwd, stdio: "inherit" });
	if (error) throw error;
	return status ?? 1;
}

/** Runs a module of the virtual environment in server/ and returns its exit code. */
function runPythonModule(args) {
	return runCommand(getPythonPath(), ["-m", ...args], SERVER_DIRECTORY);
}

/**
 * Starts a long-running child that never outlives this process.
 * `exited` resolves with its exit code, and `stop()` terminates it and waits for that.
 */
function startProcess(command, args, options) {
	const child = spawn(command, args, { cwd: ROOT_DIRECTORY, ...options });
	const terminate = () => child.kill("SIGTERM");
	process.once("exit", terminate);
	const exited = once(child, "exit").then(([exitCode]) => {
		process.off("exit", terminate);
		return exitCode;
	});
	async function stop() {
		terminate();
		await exited;
	}
	return { child, exited, stop };
}

/** Sets the exit code to the result of `script`, and prints an error as one line. */
async function runScript(script) {
	try {
		process.exitCode = await script();
	} catch (error) {
		console.error(error.message);
		process.exitCode = 1;
	}
}

module.exports = {
	ROOT_DIRECTORY,
	SERVER_DIRECTORY,
	getPythonPath,
	runCommand,
	runPythonModule,
	runScript,
	startProcess,
};
