import { screen, waitFor } from "@testing-library/react-native";

import { formatEmail } from "../../src/messages/account";
import {
	extractMailCode,
	NEW_PASSWORD,
	openSettings,
	sendInvite,
	signOut,
	submitNewAccountForm,
} from "../support/accounts";
import {
	fillField,
	pressButton,
	pressText,
	renderApp,
	renderSignedInApp,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";

const createInviteUrl = (mail) => `kerbline://invite?code=${extractMailCode(mail)}`;

let area;

beforeEach(async () => {
	area = await createTestArea();
});

test("a cold-start link opens the invite once", async () => {
	renderApp({ initialUrl: createInviteUrl(await sendInvite(area)) });

	await submitNewAccountForm();
	await signOut();

	expect(screen.queryByLabelText("Invite code")).not.toBeOnTheScreen();
});

test("a link that arrives while the form is open replaces its code", async () => {
	const mail = await sendInvite(area);
	const device = renderApp();
	await pressText("Accept an invite");
	await fillField("Invite code", "0123");

	device.emitLink(createInviteUrl(mail));

	expect(await screen.findByDisplayValue(extractMailCode(mail))).toBeOnTheScreen();
});

test("a pasted link becomes its code", async () => {
	const mail = await sendInvite(area);
	const device = renderApp();
	await device.setClipboardText(mail.link);
	await pressText("Accept an invite");

	await pressButton("Paste");

	expect(await screen.findByDisplayValue(extractMailCode(mail))).toBeOnTheScreen();
});

test("an invite accepted on a signed-in phone switches to the new account", async () => {
	const mail = await sendInvite(area);
	const device = await renderSignedInApp(area.agent);

	device.emitLink(createInviteUrl(mail));
	await screen.findByText("You're signed in as Test Agent");
	await submitNewAccountForm();
	await screen.findByLabelText("Approvals");
	await openSettings();

	expect(await screen.findByText(formatEmail(mail.to))).toBeOnTheScreen();
});

test("an unknown code gets an error and the form keeps the name", async () => {
	renderApp({ initialUrl: `kerbline://invite?code=${"0".repeat(32)}` });

	await submitNewAccountForm();

	expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ines Marlow");
});

test("a password of 9 characters gets an error", async () => {
	renderApp({ initialUrl: createInviteUrl(await sendInvite(area)) });

	await submitNewAccountForm("123456789");

	expect(await screen.findByText("Use at least 10 characters")).toBeOnTheScreen();
});

test("an invitee whose account has no area is asked for its password", async () => {
	renderApp({ initialUrl: createInviteUrl(await sendInvite(area, area.unassigned.email)) });

	await submitNewAccountForm(NEW_PASSWORD);

	expect(await screen.findByText(/already has an account. Enter its password/)).toBeOnTheScreen();
});

test("an invitee whose account has an area is told that nothing changed", async () => {
	const { agent } = await createTestArea();
	renderApp({ initialUrl: createInviteUrl(await sendInvite(area, agent.email)) });

	await submitNewAccountForm();

	expect(await screen.findByText(/already has an account in an area/)).toBeOnTheScreen();
});

test("a user awaiting assignment joins with a code and their password", async () => {
	const mail = await sendInvite(area, area.unassigned.email);
	await renderSignedInApp(area.unassigned);

	await pressButton("Enter an invite code");
	await fillField("Invite code", extractMailCode(mail));
	await fillField("Your password", area.unassigned.password);
	await pressButton("Accept invite");

	expect(await screen.findByText("No reports in your area")).toBeOnTheScreen();
});

test("Awaiting assignment opens Reports by itself after an invite is accepted elsewhere", async () => {
	const { email, password } = area.unassigned;
	const inviteCode = extractMailCode(await sendInvite(area, email));
	await renderSignedInApp(area.unassigned);
	await screen.findByText(/No area yet/);

	await area.anonymous.post("/auth/accept-invite", { inviteCode, displayName: "Ines", password });

	await waitFor(() => screen.getByText("No reports in your area"), { timeout: 40_000 });
	expect(screen.queryByText("Awaiting assignment")).not.toBeOnTheScreen();
});

test("Check again says when the server is unreachable", async () => {
	const device = await renderSignedInApp(area.unassigned);
	await screen.findByText(/No area yet/);
	await device.setConnected(false);

	await pressText("Check again");

	expect(await screen.findByText(/server can't be reached/)).toBeOnTheScreen();
});
