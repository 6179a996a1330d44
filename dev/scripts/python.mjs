import { runPythonModule, runScript } from "./processes.js";

const [moduleName, ...args] = process.argv.slice(2);
const extraArgs = moduleName === "ruff" ? [".", "../dev"] : [];

await runScript(() => runPythonModule([moduleName, ...args, ...extraArgs]));
