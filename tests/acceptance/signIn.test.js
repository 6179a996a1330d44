import { screen } from "@testing-library/react-native";

import { renderApp, renderSignedInApp, restartApp, submitSignInForm } from "../support/renderApp";
import { createTestArea } from "../support/testArea";

let area;

beforeAll(async () => {
	area = await createTestArea();
});

test("an agent who signs in opens on Reports", async () => {
	await renderSignedInApp(area.agent);

	expect(await screen.findByRole("heading", { name: "Reports" })).toBeOnTheScreen();
});

test("a wrong password shows an error and keeps the email", async () => {
	renderApp();

	await submitSignInForm({ email: area.agent.email, password: "incorrect password" });

	expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
	expect(screen.getByLabelText("Email")).toHaveDisplayValue(area.agent.email);
});

test("a user without an area sees Awaiting assignment", async () => {
	await renderSignedInApp(area.unassigned);

	expect(await screen.findByText("Awaiting assignment")).toBeOnTheScreen();
});

test("the session survives an offline restart", async () => {
	const device = await renderSignedInApp(area.agent);
	await screen.findByRole("heading", { name: "Reports" });

	await device.setConnected(false);
	restartApp(device);

	expect(await screen.findByRole("heading", { name: "Reports" })).toBeOnTheScreen();
});

test("an expired session returns to Sign-in and says why", async () => {
	const device = await renderSignedInApp(area.secondAgent);
	await area.anonymous.post(`/dev/users/${area.secondAgent.id}/expire-sessions`);
	device.stubResponses({ path: "/me" }, { status: 401, body: { code: "unauthenticated" } });

	restartApp(device);

	expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
});

test("Sign-in says that it needs a connection", async () => {
	const device = renderApp();

	await device.setConnected(false);

	expect(await screen.findByText("Signing in needs a connection.")).toBeOnTheScreen();
});

test("a throttled sign-in says how long to wait", async () => {
	const device = renderApp();
	const response = { status: 429, body: { code: "rate_limit_exceeded" } };
	device.stubResponses({ path: "/auth/login" }, response);

	await submitSignInForm(area.agent);

	expect(await screen.findByText(/Wait 15 minutes/)).toBeOnTheScreen();
});
