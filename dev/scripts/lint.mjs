import { runCommand, runPythonModule, runScript } from "./processes.js";

const runNode = (args) => runCommand(process.execPath, args);

const CHECKS = {
	ESLint: () => runNode(["node_modules/eslint/bin/eslint.js", "--max-warnings=0", "."]),
	Prettier: () => runNode(["node_modules/prettier/bin/prettier.cjs", "--check", "."]),
	"Ruff rules": () => runPythonModule(["ruff", "check", ".", "../dev"]),
	"Ruff format": () => runPythonModule(["ruff", "format", "--check", ".", "../dev"]),
	mypy: () => runPythonModule(["mypy", "kerbline", "../dev"]),
	"API types": () => runNode(["dev/scripts/generate-api.mjs", "--check"]),
};

await runScript(() => {
	const failedNames = [];
	for (const [name, runCheck] of Object.entries(CHECKS)) {
		console.log(`\n> ${name}`);
		if (runCheck() !== 0) failedNames.push(name);
	}
	if (failedNames.length > 0) throw new Error(`\nFailed checks: ${failedNames.join(", ")}`);
	return 0;
});
