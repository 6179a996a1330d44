import { screen } from "@testing-library/react-native";

import { polygon, timezone } from "../../dev/seed/town.json";
import { NEW_PASSWORD, extractMailCode, signOut, submitNewAccountForm } from "../support/accounts";
import { createApiClient } from "../support/apiClient";
import { startProductionServer } from "../support/productionServer";
import { renderApp, signIn } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

const ADMIN = { email: "admin@example.com", password: NEW_PASSWORD };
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
	await server.runCommand("invite-admin", ADMIN.email);
	await acceptMailedInviteOnNewPhone();
	await screen.findByText("Create your area");
	screen.unmount();
	const admin = createApiClient(server.url, ADMIN);
	await admin.post("/area", { name: "Eastwick", timezone, polygon });
	await admin.post("/invites", { email: APPROVER.email, role: "approver" });
}

test("check 1: an invited approver of a fresh install sees no reports and no New report button", async () => {
	await setUpAreaWithInvitedApprover();
	await acceptMailedInviteOnNewPhone();
	await signOut();

	await signIn(APPROVER);

	expect(await screen.findByText("No reports in your area")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "New report" })).not.toBeOnTheScreen();
});
