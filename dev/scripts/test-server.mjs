import { runPythonModule, runScript } from "./processes.js";

// A worker holds up to 15 pooled connections, and as many again in a test that starts a server.
// PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

await runScript(() =>
	runPythonModule([
		"pytest",
		"--numprocesses=auto",
		`--maxprocesses=${MAX_WORKER_COUNT}`,
		...process.argv.slice(2),
	]),
);
