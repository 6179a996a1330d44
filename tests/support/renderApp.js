import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { App } from "../../src/App";
import { createTestDevice } from "./testDevice";

/** Launches the app on `device` and returns the device. */
export function renderApp({ device = createTestDevice(), initialUrl } = {}) {
	render(<App adapters={device.createAdapters({ initialUrl })} />);
	return device;
}

/** Kills the app, so that only the device's state remains, and launches it again. */
export function restartApp(device, options) {
	device.terminateApp();
	screen.unmount();
	return renderApp({ ...options, device });
}

/** Waits for an enabled button with the accessible name `name`, then presses it. */
export async function pressButton(name) {
	fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function pressLabel(label) {
	fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text) {
	fireEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the open date or time picker to "2027-01-12" or "08:30". */
export async function setPickerValue(text) {
	await fillField("Picker value", text);
	await pressButton(/set value/i);
}

export async function submitSignInForm({ email, password }) {
	await fillField("Email", email);
	await fillField("Password", password);
	await pressButton("Sign in");
}

export async function signIn(user) {
	await submitSignInForm(user);
	await waitFor(() => expect(screen.queryByLabelText("Password")).not.toBeOnTheScreen());
}

/** Launches the app, signs in as `user` and returns the device. */
export async function renderSignedInApp(user, options) {
	const device = renderApp(options);
	await signIn(user);
	return device;
}
