import { screen, waitFor } from "@testing-library/react-native";

import { openSettings, openSignOutSheet, signOut } from "../support/accounts";
import {
	fillField,
	pressButton,
	pressText,
	renderSignedInApp,
	restartApp,
	signIn,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";

let area, report, device;

beforeEach(async () => {
	area = await createTestArea();
	report = await area.createReport({ status: "inspected" });
	device = await renderSignedInApp(area.agent);
	await screen.findByText(report.address);
});

const getServerMake = async () => (await area.getReport(report)).sheet.make;

/** Returns the storage keys and file paths that belong to the agent. */
function listStoredKeys() {
	const keys = [...device.tables.storage.getKeys(), ...device.tables.files.getKeys()];
	return keys.filter((key) => key.includes(area.agent.id));
}

async function editMakeOffline() {
	await device.setConnected(false);
	await pressText(report.address);
	await pressText("Vehicle sheet");
	await fillField("Make", "Opel");
}

async function queueSheetOffline() {
	await editMakeOffline();
	await pressButton("Save sheet");
	await waitFor(() => expect(screen.queryByLabelText("Make")).not.toBeOnTheScreen());
	restartApp(device);
}

test("Settings shows the pending count", async () => {
	await queueSheetOffline();

	await openSettings();

	expect(await screen.findByText("1 pending")).toBeOnTheScreen();
});

test("Sync first signs out once the edit has reached the server", async () => {
	await queueSheetOffline();
	const delay = device.delayRequests({ method: "PUT", path: /sheet/ });
	await device.setConnected(true);
	await openSignOutSheet();

	await pressButton(/Sync first/);
	await screen.findByText("Sending… 1 left");
	delay.release();

	await screen.findByLabelText("Password");
	expect(await getServerMake()).toBe("Opel");
});

test("an edit kept on the phone is sent after the next sign-in", async () => {
	await queueSheetOffline();
	await openSignOutSheet();

	await pressText("Keep on this phone");
	await screen.findByLabelText("Password");
	await device.setConnected(true);
	await signIn(area.agent);

	await waitFor(async () => expect(await getServerMake()).toBe("Opel"));
});

test("Discard erases the edit", async () => {
	await queueSheetOffline();
	await openSignOutSheet();

	await pressText("Discard");
	await pressButton("Discard and sign out");

	await waitFor(() => expect(listStoredKeys()).toEqual([]));
});

test("a draft alone brings up the choices", async () => {
	await editMakeOffline();
	await screen.findByText("Draft saved");
	restartApp(device);

	await openSignOutSheet();

	expect(await screen.findByText(/You have 1 draft on this phone only/)).toBeOnTheScreen();
});

test("signing out erases the case data", async () => {
	expect(listStoredKeys()).not.toEqual([]);

	await signOut();

	await waitFor(() => expect(listStoredKeys()).toEqual([]));
});

test("deactivation erases the case data and says why", async () => {
	const { version } = await area.agent.get("/me");

	await area.admin.patch(`/users/${area.agent.id}`, { active: false, version });

	expect(await screen.findByText("Your account has been deactivated")).toBeOnTheScreen();
	await waitFor(() => expect(listStoredKeys()).toEqual([]));
});
