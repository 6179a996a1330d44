import { screen } from "@testing-library/react-native";

import { openAdminEntry } from "../support/adminSteps";
import { fillField, pressButton, pressLabel } from "../support/renderApp";
import { createTestArea } from "../support/testArea";

const STORED_KEY = "0123456789abcdef0123456789abcdef";

async function createConnectedArea() {
	const area = await createTestArea();
	await area.admin.put("/area/feed", { protocol: "fixmystreet", publicFeedKey: STORED_KEY });
	return area;
}

async function getStatusWithKey(area, key) {
	const path = `/open311/${area.id}/v2/servicerequestupdates.xml?api_key=${key}`;
	return (await fetch(process.env.API_URL + path)).status;
}

async function saveSettings() {
	await pressButton("Save settings");
	await screen.findByText("Feed settings saved");
}

test("a generated key is copied, and opens the endpoint to FixMyStreet", async () => {
	const area = await createTestArea();
	const device = await openAdminEntry(area, /^Public feed/);

	await pressButton("Connect a feed");
	await pressButton("Generate");
	await screen.findByText("Key copied");
	await saveSettings();

	expect(await getStatusWithKey(area, await device.getClipboardText())).toBe(200);
});

test("the endpoint can be copied", async () => {
	const area = await createConnectedArea();
	const device = await openAdminEntry(area, /^Public feed/);

	await pressButton("Copy endpoint");

	await screen.findByText("Endpoint copied");
	expect(await device.getClipboardText()).toBe(`${process.env.API_URL}/open311/${area.id}/v2/`);
});

test("saving with an empty key field keeps the stored key", async () => {
	const area = await createConnectedArea();
	await openAdminEntry(area, /^Public feed/);

	await pressButton("Edit settings");
	await fillField("Body ID", "2514");
	await saveSettings();

	expect(await getStatusWithKey(area, STORED_KEY)).toBe(200);
});

test("an incomplete web address is refused under its field", async () => {
	await openAdminEntry(await createTestArea(), /^Public feed/);

	await pressButton("Connect a feed");
	await pressLabel("Other Open311 system");
	await fillField("Web address", "georeport/v2");
	await pressButton("Save settings");

	expect(await screen.findByText(/^Enter a full web address/)).toBeOnTheScreen();
});

test("a web address on a refused host gets a message that names the host", async () => {
	await openAdminEntry(await createTestArea(), /^Public feed/);

	await pressButton("Connect a feed");
	await pressLabel("Other Open311 system");
	await fillField("Web address", "https://report.westmere.example/v2");
	await pressButton("Save settings");

	expect(await screen.findByText(/may not contact report.westmere.example\./)).toBeOnTheScreen();
});

test("the connection test says that FixMyStreet has not made contact", async () => {
	await openAdminEntry(await createConnectedArea(), /^Public feed/);

	await pressButton("Test connection");

	expect(await screen.findByText("FixMyStreet hasn't made contact yet")).toBeOnTheScreen();
});

test("a refused key is raised in the overview and shown as the last error", async () => {
	const area = await createConnectedArea();
	await getStatusWithKey(area, "mistyped");

	await openAdminEntry(area, /The public feed has a problem/);

	expect(await screen.findByText("Last error")).toBeOnTheScreen();
	expect(screen.getByText(/A key or the jurisdiction was refused/)).toBeOnTheScreen();
});

test("disconnecting removes the feed", async () => {
	const area = await createConnectedArea();
	await openAdminEntry(area, /^Public feed/);

	await pressButton("Disconnect feed");
	await pressButton("Disconnect");

	expect(await screen.findByText("No public feed yet")).toBeOnTheScreen();
	expect((await area.admin.get("/area/feed")).protocol).toBeNull();
});
