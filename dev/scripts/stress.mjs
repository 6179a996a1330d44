import { runPythonModule, runScript } from "./processes.js";

await runScript(() =>
	runPythonModule([
		"pytest",
		"--config-file=pyproject.toml",
		"--verbose",
		"--capture=no",
		"../dev/stress",
		...process.argv.slice(2),
	]),
);
