import { screen } from "@testing-library/react-native";

import { formatDate } from "../../src/messages/format";
import { openSettings } from "../support/accounts";
import {
	fillField,
	pressButton,
	pressLabel,
	pressText,
	renderSignedInApp,
	restartApp,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";

let area;

beforeEach(async () => {
	area = await createTestArea();
});

async function requestDeletion() {
	await pressText("Delete my data");
	await pressButton("Request deletion");
	await pressButton("Delete my account");
}

test("a new display name is saved and shown in Settings", async () => {
	await renderSignedInApp(area.agent);
	await openSettings();

	await pressText("Edit name");
	await fillField("Your name", "Ines Marlow");
	await pressButton("Save name");

	expect(await screen.findByText("Ines Marlow")).toBeOnTheScreen();
	expect((await area.agent.get("/me")).displayName).toBe("Ines Marlow");
});

test("the appearance survives a restart", async () => {
	const device = await renderSignedInApp(area.agent);
	await openSettings();
	await pressLabel("Dark");
	await screen.findByRole("radio", { name: "Dark", checked: true });

	restartApp(device);
	await openSettings();

	expect(await screen.findByLabelText("Dark")).toBeChecked();
});

test("a denied location permission leads to the system settings", async () => {
	const device = await renderSignedInApp(area.agent);
	await device.setPermission("location", "denied");
	restartApp(device);
	await openSettings();

	await pressText("Location is off");

	expect(device.openedUrls).toEqual(["app-settings:"]);
});

test("a deletion request shows its deadline", async () => {
	await renderSignedInApp(area.agent);
	await openSettings();

	await requestDeletion();

	await screen.findByText("Deletion requested");
	const [{ dueAt }] = await area.admin.get("/deletion-requests");
	expect(screen.getByText(new RegExp(`deleted by ${formatDate(dueAt)}`))).toBeOnTheScreen();
});

test("a user awaiting assignment can request deletion", async () => {
	await renderSignedInApp(area.unassigned);

	await requestDeletion();

	expect(await screen.findByText("Deletion requested")).toBeOnTheScreen();
});

test("the last admin is told to appoint another before requesting deletion", async () => {
	await renderSignedInApp(area.admin);
	await openSettings();

	await requestDeletion();

	expect(await screen.findByText(/only administrator/)).toBeOnTheScreen();
});
