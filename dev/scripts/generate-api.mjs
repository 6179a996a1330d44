import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { getPythonPath, ROOT_DIRECTORY, runScript, SERVER_DIRECTORY } from "./processes.js";

const PRINT_SCHEMA = `
import json
from kerbline.app import create_api
print(json.dumps(create_api().openapi(), indent=2))
`;

async function generateFiles() {
	const schema = execFileSync(getPythonPath(), ["-c", PRINT_SCHEMA], {
		cwd: SERVER_DIRECTORY,
		encoding: "utf8",
		maxBuffer: Infinity,
		stdio: ["ignore", "pipe", "inherit"],
	});
	const types = astToString(await openapiTS(JSON.parse(schema), { defaultNonNullable: false }));
	return { "server/openapi.json": schema, "src/services/api/schema.d.ts": COMMENT_HEADER + types };
}

await runScript(async () => {
	const { values } = parseArgs({ options: { check: { type: "boolean" } } });
	for (const [relativePath, content] of Object.entries(await generateFiles())) {
		const filePath = path.join(ROOT_DIRECTORY, relativePath);
		if (existsSync(filePath) && readFileSync(filePath, "utf8") === content) continue;
		if (values.check) throw new Error(`${relativePath} is stale. Run: npm run generate-api`);
		mkdirSync(path.dirname(filePath), { recursive: true });
		writeFileSync(filePath, content);
		console.log(`Wrote ${relativePath}`);
	}
	return 0;
});
