import { screen, waitFor } from "@testing-library/react-native";

import { openAdminEntry } from "../support/adminSteps";
import { fillField, pressButton, pressLabel, renderSignedInApp } from "../support/renderApp";
import { createTestArea } from "../support/testArea";

async function getUser(area, user) {
	return (await area.admin.get("/users")).find(({ id }) => id === user.id);
}

async function openUser(area, name) {
	await openAdminEntry(area, /Active users/);
	await pressButton(name);
}

describe("invites", () => {
	test("an invite is mailed with the chosen role", async () => {
		const area = await createTestArea();
		const email = `crew-${area.id}@example.com`;
		await openAdminEntry(area, /Pending invite/);

		await pressButton("Invite someone");
		await fillField("Email", ` ${email} `);
		await pressLabel("Removal operator");
		await pressButton("Send invite");

		expect(await screen.findByText("Sent")).toBeOnTheScreen();
		const [mail] = await area.anonymous.get(`/dev/mail.json?to=${email}`);
		expect(mail.text).toContain("a removal operator");
	});

	test("the address of an existing user is refused under its field", async () => {
		const area = await createTestArea();
		await openAdminEntry(area, /Active users/);
		await screen.findByText("Test Agent");

		await pressButton("Invite someone");
		await fillField("Email", area.agent.email.toUpperCase());
		await pressButton("Send invite");

		expect(await screen.findByText(/^Test Agent already has an account/)).toBeOnTheScreen();
	});

	test("a malformed address is refused under its field", async () => {
		await openAdminEntry(await createTestArea(), /Pending invite/);

		await pressButton("Invite someone");
		await fillField("Email", "crew@example");
		await pressButton("Send invite");

		expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
	});

	test("a slow invite does not close the screen that the admin went back to", async () => {
		const device = await openAdminEntry(await createTestArea(), /Pending invite/);
		const delay = device.delayRequests({ method: "POST", path: "/invites" });
		await pressButton("Invite someone");
		await fillField("Email", "crew@example.com");
		await pressButton("Send invite");
		await waitFor(() => expect(delay.getMatchCount()).toBe(1));
		await pressButton("Back");
		await pressButton("Discard");

		delay.release();

		expect(await screen.findByText("Sent")).toBeOnTheScreen();
	});

	test("resending mails a new link", async () => {
		const area = await createTestArea();
		const email = `crew-${area.id}@example.com`;
		const listMail = () => area.anonymous.get(`/dev/mail.json?to=${email}`);
		await area.admin.post("/invites", { email, role: "agent" });
		await openAdminEntry(area, /Pending invite/);
		await screen.findByText("Sent");

		await pressButton(`Resend to ${email}`);

		await waitFor(async () => expect(await listMail()).toHaveLength(2));
	});

	test("a revoked invite leaves the list", async () => {
		const area = await createTestArea();
		await area.admin.post("/invites", { email: "crew@example.com", role: "agent" });
		await openAdminEntry(area, /Pending invite/);

		await pressButton("Revoke for crew@example.com");
		await pressButton("Revoke invite");

		expect(await screen.findByText("No pending invites")).toBeOnTheScreen();
		expect(await area.admin.get("/invites")).toEqual([]);
	});

	test("a delivery failure leads from the overview to its invite", async () => {
		const area = await createTestArea();
		const invite = await area.admin.post("/invites", { email: "crew@example.com", role: "agent" });
		const device = await renderSignedInApp(area.admin);
		const body = [{ ...invite, deliveryState: "failed" }];
		device.stubResponses({ path: "/invites", count: Infinity }, { status: 200, body });

		await pressLabel("Admin");
		await pressButton(/1 invite not delivered/);

		expect(await screen.findByText(/The mail server refused this address/)).toBeOnTheScreen();
	});
});

describe("users", () => {
	test("search narrows the list", async () => {
		await openAdminEntry(await createTestArea(), /Active users/);

		await fillField("Search", "second");

		expect(await screen.findByText("Second Agent")).toBeOnTheScreen();
		expect(screen.queryByText("Test Operator")).toBeNull();
	});

	test("a role change reaches the server", async () => {
		const area = await createTestArea();
		await openUser(area, /Second Agent/);

		await pressLabel("Approver");
		await pressButton("Save role");

		await screen.findByText("Role changed");
		expect((await getUser(area, area.secondAgent)).role).toBe("approver");
	});

	test("leaving with an unsaved role asks first", async () => {
		await openUser(await createTestArea(), /Second Agent/);

		await pressLabel("Approver");
		await pressButton("Back");

		expect(await screen.findByText("Discard what you entered?")).toBeOnTheScreen();
	});

	test("the last admin cannot be demoted", async () => {
		const area = await createTestArea();
		await openUser(area, /Test Admin/);

		await pressLabel("Field agent");
		await pressButton("Save role");

		expect(await screen.findByText(/the area's only administrator/)).toBeOnTheScreen();
		expect((await getUser(area, area.admin)).role).toBe("admin");
	});

	test("an admin who hands over loses the Admin tab", async () => {
		const area = await createTestArea();
		await area.admin.patch(`/users/${area.agent.id}`, { role: "admin", version: 1 });
		await openUser(area, /Test Admin/);

		await pressLabel("Approver");
		await pressButton("Save role");

		expect(await screen.findByLabelText("Approvals")).toBeOnTheScreen();
		expect(screen.queryByLabelText("Admin")).toBeNull();
	});

	test("an admin who deactivates their own account is signed out", async () => {
		const area = await createTestArea();
		await area.admin.patch(`/users/${area.agent.id}`, { role: "admin", version: 1 });
		await openUser(area, /Test Admin/);

		await pressButton("Deactivate account");
		await pressButton("Deactivate");

		expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
	});

	test("a deactivation reaches the server", async () => {
		const area = await createTestArea();
		await openUser(area, /Second Agent/);

		await pressButton("Deactivate account");
		await pressButton("Deactivate");

		await screen.findByText("Account deactivated");
		expect((await getUser(area, area.secondAgent)).active).toBe(false);
	});

	test("a deactivated user can be reactivated", async () => {
		const area = await createTestArea();
		await area.admin.patch(`/users/${area.secondAgent.id}`, { active: false, version: 1 });
		await openUser(area, /Second Agent/);

		await pressButton("Reactivate account");
		await pressButton("Reactivate");

		await screen.findByText("Account reactivated");
		expect((await getUser(area, area.secondAgent)).active).toBe(true);
	});
});

test("completing a deletion request removes the account", async () => {
	const area = await createTestArea();
	await area.secondAgent.post("/deletion-requests", {});
	await openAdminEntry(area, /1 account to delete/);
	expect(await screen.findByText(/^\d+ days left$/)).toBeOnTheScreen();

	await pressButton("Delete now: Second Agent");
	await pressButton("Delete account");

	expect(await screen.findByText("No open requests")).toBeOnTheScreen();
	expect(await getUser(area, area.secondAgent)).toBeUndefined();
});
