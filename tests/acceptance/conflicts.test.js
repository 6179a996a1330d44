import { screen } from "@testing-library/react-native";

import { EDITABLE_FIELDS } from "../../src/domain/records";
import { pickFields } from "../../src/utils/objects";
import { openSheet, saveForm, startInspection } from "../support/inspection";
import { fillField, pressLabel } from "../support/renderApp";
import { saveDrawingAs } from "../support/savedDrawing";
import { drawStroke, openDrawing } from "../support/touchDrawing";

const THEIR_STROKES = [{ color: "#1A6BFF", width: 20, points: [[0.6, 0.8]] }];

function buildUpdate(type, record, changes) {
	return { ...pickFields(record, EDITABLE_FIELDS[type]), ...changes, version: record.version };
}

/** The user changes Model while a second agent saves another Condition. */
async function causeSheetConflict() {
	const inspection = await startInspection({ status: "inspected" });
	const { area, report } = inspection;
	await openSheet();
	await fillField("Model", "Focus");
	const update = buildUpdate("sheet", report.sheet, { condition: "wreck" });
	await area.secondAgent.put(`/reports/${report.id}/sheet`, update);
	await saveForm("Save sheet");
	await screen.findByText("Updated by someone else");
	return inspection;
}

async function causeDrawingConflict() {
	const inspection = await startInspection({ status: "inspected" });
	await openDrawing();
	await drawStroke();
	await screen.findByLabelText("Car outline: 1 broken mark");
	await saveDrawingAs(inspection.area.secondAgent, inspection.report, THEIR_STROKES);
	await saveForm("Save drawing");
	await screen.findByText("Updated by someone else");
	return inspection;
}

test("check 12: the second save of a sheet shows the conflict choice", async () => {
	await causeSheetConflict();

	expect(screen.getByLabelText("Model, yours: Focus")).toBeChecked();
	expect(screen.getByLabelText("Condition, theirs: Wreck")).toBeChecked();
	expect(screen.queryByLabelText(/^Make, /)).toBeNull();
});

test("the preselected choices keep both agents' edits", async () => {
	const { waitForReport } = await causeSheetConflict();

	await saveForm("Save these choices");

	await waitForReport({ sheet: { model: "Focus", condition: "wreck", version: 3 } });
});

test("choosing theirs for every field discards the change", async () => {
	const { area, report } = await causeSheetConflict();

	await pressLabel("Model, theirs: Fiesta");
	await screen.findByRole("radio", { name: "Model, theirs: Fiesta", checked: true });
	await saveForm("Save these choices");

	expect(await screen.findByText("Synced")).toBeOnTheScreen();
	expect((await area.getReport(report)).sheet).toMatchObject({ model: "Fiesta", version: 2 });
});

test("a postponed conflict reopens from its report", async () => {
	await causeSheetConflict();
	await pressLabel("Back");

	await pressLabel("Choose what to keep: Vehicle sheet");

	expect(await screen.findByLabelText("Model, yours: Focus")).toBeOnTheScreen();
});

test("an offence conflict merges the user's motive with the other agent's position", async () => {
	const { area, report, waitForReport } = await startInspection({ status: "inspected" });
	const [offence] = report.offences;
	const position = { lat: offence.lat + 0.0002, lng: offence.lng + 0.0002 };
	await pressLabel(/^Offence/);
	await fillField("Motive", "Moss on the windscreen");
	const update = buildUpdate("offence", offence, position);
	await area.secondAgent.put(`/reports/${report.id}/offences/${offence.id}`, update);
	await saveForm("Save offence");

	expect(await screen.findByLabelText(/^Position, theirs/)).toBeChecked();
	await saveForm("Save these choices");

	await waitForReport({ offences: [{ motive: "Moss on the windscreen", ...position }] });
});

test("keeping the user's drawing replaces the other agent's", async () => {
	const { waitForReport } = await causeDrawingConflict();

	await saveForm("Keep your drawing");

	await waitForReport({ drawing: { version: 2, strokes: [{ color: "#C72C22" }] } });
});

test("keeping the other agent's drawing leaves it unchanged", async () => {
	const { area, report } = await causeDrawingConflict();

	await pressLabel("Drawing, theirs: 1 dent mark");
	await saveForm("Keep their drawing");

	expect(await screen.findByText("Synced")).toBeOnTheScreen();
	const { drawing } = await area.getReport(report);
	expect(drawing).toMatchObject({ version: 1, strokes: THEIR_STROKES });
});
