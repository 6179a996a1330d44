import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { openOnlyReport, saveForm, startInspection } from "../support/inspection";
import {
	fillField,
	pressButton,
	pressLabel,
	restartApp,
	setPickerValue,
} from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

const openOffence = () => pressLabel(/^Offence/);

function moveNorth({ lat, lng }, metres) {
	return { lat: lat + metres / 111_195, lng };
}

function createDeviceWithoutLocation() {
	const device = createTestDevice();
	device.setPermission("location", "denied");
	return device;
}

test("a new offence takes the GPS position", async () => {
	const { report, device, waitForReport } = await startInspection();
	const position = moveNorth(report, 20);
	device.setPosition(position);
	await openOffence();
	await screen.findByText("GPS position");

	await fillField("Motive", "Flat tyres");
	await pressLabel("On pavement");
	await saveForm("Save offence");

	await waitForReport({
		offences: [
			{ type: "abandoned", motive: "Flat tyres", conditions: ["on_pavement"], ...position },
		],
	});
});

test("check 5: with location denied, a map picker appears in place of GPS", async () => {
	const { report, waitForReport } = await startInspection({
		device: createDeviceWithoutLocation(),
	});
	const position = moveNorth(report, 30);

	await openOffence();

	expect(await screen.findByText("Location is off")).toBeOnTheScreen();
	fireEvent.press(screen.getByTestId("position-picker"), position);
	await saveForm("Save offence");
	await waitForReport({ offences: [position] });
});

test("refusing the location prompt offers the map picker", async () => {
	const device = createTestDevice();
	device.setPermission("location", "undetermined");
	device.setPromptResponse("denied");
	await startInspection({ device });

	await openOffence();

	expect(await screen.findByTestId("position-picker")).toBeOnTheScreen();
	expect(device.getSetting("permissions").location).toBe("denied");
});

test("a slow GPS fix offers the map at the report's position", async () => {
	const { report, device, waitForReport } = await startInspection();
	device.setPosition(null);

	await openOffence();

	expect(await screen.findByText("No GPS signal yet")).toBeOnTheScreen();
	expect(screen.getByTestId("position-picker")).toBeOnTheScreen();
	await saveForm("Save offence");
	await waitForReport({ offences: [{ lat: report.lat, lng: report.lng }] });
});

test("a fix far from the report does not become the offence's position", async () => {
	const { report, device, waitForReport } = await startInspection();
	device.setPosition(moveNorth(report, 800));

	await openOffence();

	expect(await screen.findByText("You are 800 m from the vehicle")).toBeOnTheScreen();
	await saveForm("Save offence");
	await waitForReport({ offences: [{ lat: report.lat, lng: report.lng }] });
});

test("editing an offence keeps its position", async () => {
	const { report, device, waitForReport } = await startInspection({ status: "inspected" });
	device.setPosition(moveNorth(report, 20));
	await openOffence();

	await fillField("Motive", "Moss on the roof");
	await saveForm("Save offence");

	await waitForReport({ offences: [{ motive: "Moss on the roof", lat: report.lat }] });
});

test("the observed date and time can be changed", async () => {
	const { waitForReport } = await startInspection();
	await openOffence();

	await pressLabel(/^Observed on/);
	await setPickerValue("2026-03-14");
	await pressLabel(/^Time/);
	await setPickerValue("08:30");
	await saveForm("Save offence");

	const minutePrefix = new Date(2026, 2, 14, 8, 30).toISOString().slice(0, 16);
	await waitForReport({ offences: [{ observedAt: expect.stringContaining(minutePrefix) }] });
});

test("an observed time in the future is refused", async () => {
	const observedAt = addDays(new Date(), 1).toISOString();
	await startInspection({ status: "inspected", offence: { observedAt } });
	await openOffence();

	await pressButton("Save offence");

	expect(await screen.findByText("The time can't be in the future")).toBeOnTheScreen();
});

test("the draft of a new offence survives a restart", async () => {
	const { device } = await startInspection();
	await openOffence();
	await fillField("Motive", "Flat tyres");
	await screen.findByText("Draft saved");

	restartApp(device);
	await openOnlyReport();
	await openOffence();

	expect(await screen.findByLabelText("Motive")).toHaveDisplayValue("Flat tyres");
});
