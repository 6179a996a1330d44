import { screen, waitFor } from "@testing-library/react-native";

import { openOnlyReport, openSheet, saveForm, startInspection } from "../support/inspection";
import { fillField, pressButton, pressLabel, restartApp } from "../support/renderApp";

test("check 3: submitting a sheet without a make is blocked and highlights the make", async () => {
	const { area, report, waitForReport } = await startInspection();
	await openSheet();
	await fillField("Model", "Fiesta");
	await saveForm("Save sheet");
	await waitForReport({ sheet: { make: "", model: "Fiesta" } });

	await pressButton("Submit for approval");

	expect(await screen.findByText("Enter the make to submit")).toBeOnTheScreen();
	expect(screen.queryByText("Enter the model to submit")).toBeNull();
	expect((await area.getReport(report)).status).toBe("new");
});

test("suggestions, swatches and tiles fill in the sheet", async () => {
	const { waitForReport } = await startInspection();
	await openSheet();

	for (const label of ["Ford", "Unidentifiable", "Silver", "Wreck", "Medium"]) {
		await pressLabel(label);
	}
	await saveForm("Save sheet");

	await waitForReport({
		sheet: {
			make: "Ford",
			model: "Unidentifiable",
			colour: "Silver",
			condition: "wreck",
			valueBand: "medium",
		},
	});
});

test("completing the sheet of a report without an offence leads on to the offence", async () => {
	const { waitForReport } = await startInspection({
		status: "inspected",
		sheet: { make: "" },
		offence: null,
	});
	await openSheet();
	await fillField("Make", "Ford");

	await saveForm("Save and add offence");
	await saveForm("Save offence");

	expect(await screen.findByText("Ready to submit for approval")).toBeVisible();
	await waitForReport({ sheet: { make: "Ford" }, offences: [{ type: "abandoned" }] });
});

test("the VIN and the recovery flags reach the server", async () => {
	const { waitForReport } = await startInspection({ status: "inspected" });
	await openSheet();

	await fillField("VIN (optional)", "wf0 axxgcda1234567");
	await pressLabel("Wheels missing");
	await pressLabel("Electric or hybrid");
	await saveForm("Save sheet");

	await waitForReport({
		sheet: { vin: "WF0AXXGCDA1234567", recoveryFlags: ["electric_or_hybrid", "wheels_missing"] },
	});
});

test("a plate saved offline is shown in its normalised form", async () => {
	const { device } = await startInspection();
	await device.setConnected(false);
	await openSheet();

	await fillField("Plate (optional)", " tü-ab 123");
	await saveForm("Save sheet");

	expect(await screen.findByText("TÜ-AB-123")).toBeOnTheScreen();
});

test("an invalid plate shows an error and keeps the input", async () => {
	await startInspection();
	await openSheet();
	await fillField("Plate (optional)", "K?9");

	await pressButton("Save sheet");

	expect(await screen.findByText(/Use 4 to 12 letters/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Plate (optional)")).toHaveDisplayValue("K?9");
});

test("a draft survives a restart", async () => {
	const { device } = await startInspection();
	await openSheet();
	await fillField("Make", "Lancia");
	await screen.findByText("Draft saved");

	restartApp(device);
	await openOnlyReport();
	await openSheet();

	expect(await screen.findByLabelText("Make")).toHaveDisplayValue("Lancia");
});

test("a report with a draft is not shown as synced", async () => {
	await startInspection();
	await openSheet();
	await fillField("Make", "Lancia");

	await pressLabel("Back");

	expect(await screen.findByText("Unsaved draft")).toBeVisible();
});

test("discarding a draft restores the saved values", async () => {
	await startInspection({ status: "inspected" });
	await openSheet();
	await fillField("Make", "Lancia");

	await pressLabel("Discard draft");
	await pressLabel("Discard");

	await waitFor(() => expect(screen.getByLabelText("Make")).toHaveDisplayValue("Ford"));
});

test("a failed local write shows the storage message and keeps the form", async () => {
	const { device } = await startInspection();
	await openSheet();
	device.setStorageFailure(true);
	await fillField("Make", "Lancia");

	await pressButton("Save sheet");

	expect(await screen.findByText(/this phone's storage is full/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Make")).toHaveDisplayValue("Lancia");
});

test("leaving asks first when the draft could not be stored", async () => {
	const { device } = await startInspection();
	await openSheet();
	device.setStorageFailure(true);
	await fillField("Make", "Lancia");
	await screen.findByText("Draft not saved");

	await pressLabel("Back");

	expect(await screen.findByText("Discard what you entered?")).toBeOnTheScreen();
});

test("the server's field error appears on its field", async () => {
	const { device } = await startInspection();
	const fieldErrors = [{ field: "vin", code: "invalid_vin" }];
	device.stubResponses(
		{ method: "PUT", path: /\/sheet$/ },
		{ status: 422, body: { code: "validation_failed", fieldErrors } },
	);
	await openSheet();
	await fillField("VIN (optional)", "12345");
	await saveForm("Save sheet");

	await openSheet();

	expect(await screen.findByText("Use 5 to 17 letters or digits")).toBeOnTheScreen();
	expect(screen.getByLabelText("VIN (optional)")).toHaveDisplayValue("12345");
});

test("a report submitted elsewhere makes the open form read-only and keeps the input", async () => {
	const { area, report } = await startInspection({ status: "inspected" });
	await openSheet();
	await fillField("Make", "Lancia");

	await area.secondAgent.post(`/reports/${report.id}/submit`, {});

	expect(await screen.findByText("This report is now marked as submitted")).toBeOnTheScreen();
	expect(screen.queryByLabelText("Save sheet")).toBeNull();
	expect(screen.getByLabelText("Make")).toHaveDisplayValue("Lancia");
});
