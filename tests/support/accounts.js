import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressLabel, pressText } from "./renderApp";

export const NEW_PASSWORD = "three quiet lamp posts";

const createEmail = () => `${randomUUID()}@example.com`;

export const extractMailCode = (mail) => /\?code=(\w+)/.exec(mail.text)[1];

/** Waits until the development inbox has a mail to `email`, and returns the latest one. */
export function receiveMail(area, email) {
	return waitFor(async () => {
		const messages = await area.anonymous.get(`/dev/mail.json?to=${encodeURIComponent(email)}`);
		expect(messages).not.toHaveLength(0);
		return messages.at(-1);
	});
}

/** Returns the mail that invites `email` to the area as an approver. */
export async function sendInvite(area, email = createEmail()) {
	await area.admin.post("/invites", { email, role: "approver" });
	return receiveMail(area, email);
}

export async function submitNewAccountForm(password = NEW_PASSWORD) {
	await fillField("Your name", "Ines Marlow");
	await fillField("Choose a password", password);
	await pressButton("Accept invite");
}

export async function openSettings() {
	await pressLabel(/Settings$/);
}

export async function openSignOutSheet() {
	await openSettings();
	await pressText("Sign out");
}

/** Signs out a user who has no unsent work. */
export async function signOut() {
	await openSignOutSheet();
	await pressButton("Sign out now");
	await screen.findByLabelText("Password");
}
