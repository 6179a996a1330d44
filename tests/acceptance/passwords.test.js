import { screen, waitFor } from "@testing-library/react-native";

import { extractMailCode, NEW_PASSWORD, openSettings, receiveMail } from "../support/accounts";
import {
	fillField,
	pressButton,
	pressText,
	renderApp,
	renderSignedInApp,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";

let area;

beforeEach(async () => {
	area = await createTestArea();
});

const logInWithNewPassword = ({ email }) =>
	area.anonymous.post("/auth/login", { email, password: NEW_PASSWORD });

async function submitNewPassword() {
	await fillField("New password", NEW_PASSWORD);
	await pressButton("Save password");
}

async function submitPasswordChange(currentPassword) {
	await openSettings();
	await pressText("Change password");
	await fillField("Current password", currentPassword);
	await submitNewPassword();
}

test("a forgotten password is reset with the mailed code", async () => {
	renderApp();
	await fillField("Email", area.agent.email);
	await pressButton("Forgot your password?");
	await pressButton("Send email");

	await fillField("Reset code", extractMailCode(await receiveMail(area, area.agent.email)));
	await submitNewPassword();

	await screen.findByText("No reports in your area");
	await expect(logInWithNewPassword(area.agent)).resolves.toHaveProperty("accessToken");
});

test("a cold-start reset link works for the user who is signed in", async () => {
	await area.anonymous.post("/auth/forgot-password", { email: area.agent.email });
	const code = extractMailCode(await receiveMail(area, area.agent.email));
	const device = await renderSignedInApp(area.agent);
	screen.unmount();

	renderApp({ device, initialUrl: `kerbline://reset-password?code=${code}` });
	await submitNewPassword();

	await screen.findByText("No reports in your area");
	await expect(logInWithNewPassword(area.agent)).resolves.toHaveProperty("accessToken");
});

test("an unknown reset code gets an error", async () => {
	renderApp({ initialUrl: `kerbline://reset-password?code=${"0".repeat(32)}` });

	await submitNewPassword();

	expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
});

test("a changed password signs in", async () => {
	await renderSignedInApp(area.agent);

	await submitPasswordChange(area.agent.password);

	await screen.findByText("Password changed");
	await expect(logInWithNewPassword(area.agent)).resolves.toHaveProperty("accessToken");
});

test("the phone keeps a valid refresh token after a password change", async () => {
	const device = await renderSignedInApp(area.agent);

	await submitPasswordChange(area.agent.password);
	await waitFor(() => expect(screen.queryByLabelText("New password")).not.toBeOnTheScreen());

	const refreshToken = device.tables.secureStore.get("kerbline.refreshToken");
	const tokens = await area.anonymous.post("/auth/refresh", { refreshToken });
	expect(tokens).toHaveProperty("accessToken");
});

test("a wrong current password gets an error", async () => {
	await renderSignedInApp(area.agent);

	await submitPasswordChange("incorrect password");

	expect(await screen.findByText("This isn't your current password")).toBeOnTheScreen();
});
