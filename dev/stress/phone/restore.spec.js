// test_phone_restore.py runs this file and provides the environment variables.
import { expect, test } from "@jest/globals";

import { createApiClient } from "../../../tests/support/apiClient";
import { addMedia, saveSheet } from "../../../tests/support/edits";
import { createSignedInClient } from "../../../tests/support/syncClient";

const POSITION = JSON.parse(process.env.POSITION);

test("a phone resyncs after a restore and keeps its outbox", async () => {
	const credentials = { email: process.env.AGENT_EMAIL, password: process.env.AGENT_PASSWORD };
	const agent = createApiClient(process.env.API_URL, credentials);
	const control = createApiClient(process.env.CONTROL_URL);
	const client = await createSignedInClient(credentials);
	const restoredReport = await agent.post("/reports", POSITION);
	await control.post("/backup");
	const lostReport = await agent.post("/reports", POSITION);
	await client.workspace.sync.requestSync();
	await client.device.setConnected(false);
	await saveSheet(client.workspace, restoredReport, { make: "Fiat" });
	await addMedia(client.workspace, restoredReport);
	await saveSheet(client.workspace, lostReport, { make: "Opel" });

	await control.post("/restore");
	await client.device.setConnected(true);
	await client.flushOutbox();

	expect(await agent.get(`/reports/${restoredReport.id}`)).toMatchObject({
		sheet: { make: "Fiat" },
		media: [{ kind: "photo" }],
	});
	expect(client.workspace.reportViews.listReports()).toMatchObject([{ id: restoredReport.id }]);
	expect(client.listItems()).toMatchObject([
		{ reportId: lostReport.id, state: "failed", payload: { make: "Opel" } },
	]);
});
