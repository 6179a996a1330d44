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
