import { screen } from "@testing-library/react-native";

import { polygon } from "../../dev/seed/town.json";
import { NEW_PASSWORD, extractMailCode, signOut, submitNewAccountForm } from "../support/accounts";
import { drawNewArea } from "../support/adminSteps";
import { startProductionServer } from "../support/productionServer";
import { fillField, pressButton, renderApp, signIn } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

const ADMIN_EMAIL = "admin@example.com";
const APPROVER = { email: "approver@example.com", password: NEW_PASSWORD };

let server;

beforeAll(async () => {
	server = await startProductionServer();
});

afterAll(() => server?.stop());

async function acceptMailedInviteOnNewPhone() {
	const code = extractMailCode(await server.receiveMail());
	const device = createTestDevice({ apiUrl: server.url });
	renderApp({ device, initialUrl: `kerbline://invite?code=${code}` });
	await submitNewAccountForm();
}

async function setUpAreaWithInvitedApprover() {
	await server.runCommand("invite-admin", ADMIN_EMAIL);
	await acceptMailedInviteOnNewPhone();
	await drawNewArea(polygon);
	await pressButton("Create area");
	await pressButton("Set up your area");
	await pressButton(/^Invite an approver/);
	await fillField("Email", APPROVER.email);
	await pressButton("Send invite");
	await screen.findByText("Invite on its way");
	screen.unmount();
}

test("check 1: an invited approver of a fresh install sees no reports and no New report button", async () => {
	await setUpAreaWithInvitedApprover();
	await acceptMailedInviteOnNewPhone();
	await signOut();

	await signIn(APPROVER);

	expect(await screen.findByText("No reports in your area")).toBeOnTheScreen();
	expect(screen.getByLabelText("Approvals")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "New report" })).not.toBeOnTheScreen();
});
