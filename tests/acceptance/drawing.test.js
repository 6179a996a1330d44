import { screen } from "@testing-library/react-native";

import { openOnlyReport, saveForm, startInspection } from "../support/inspection";
import { pressLabel, restartApp } from "../support/renderApp";
import { saveDrawingAs } from "../support/savedDrawing";
import { drawStroke, openDrawing } from "../support/touchDrawing";

const DRAWN_STROKE = {
	color: "#C72C22",
	width: 8,
	points: [
		[0.1, 0.1],
		[0.5, 0.5],
	],
};
const DENT_STROKE = { color: "#1A6BFF", width: 20, points: [[0.6, 0.8]] };

async function startWithDrawing(strokes) {
	const inspection = await startInspection({ status: "inspected" });
	await saveDrawingAs(inspection.area.secondAgent, inspection.report, strokes);
	await screen.findByText("1 mark");
	await openDrawing();
	return inspection;
}

async function startWithStroke() {
	const inspection = await startInspection({ status: "inspected" });
	await openDrawing();
	await drawStroke();
	await screen.findByLabelText("Car outline: 1 broken mark");
	return inspection;
}

test("a new drawing has the outline of the sheet's vehicle type", async () => {
	await startInspection({ status: "inspected", sheet: { type: "motorbike" } });

	await openDrawing();

	expect(screen.getByLabelText("Motorbike outline: No marks")).toBeOnTheScreen();
});

test("reopening a drawing continues it", async () => {
	const { waitForReport } = await startWithDrawing([DENT_STROKE]);

	await drawStroke();
	await screen.findByLabelText("Car outline: 1 broken mark, 1 dent mark");
	await saveForm("Save drawing");

	await waitForReport({ drawing: { version: 2, strokes: [DENT_STROKE, DRAWN_STROKE] } });
});

test("undo restores a cleared drawing", async () => {
	await startWithStroke();
	await pressLabel("Clear");
	await screen.findByLabelText("Car outline: No marks");

	await pressLabel("Undo");

	expect(await screen.findByLabelText("Car outline: 1 broken mark")).toBeOnTheScreen();
});

test("unsaved strokes survive a restart", async () => {
	const { device } = await startWithStroke();
	await pressLabel("Back");
	await screen.findByLabelText(/^Damage drawing.*Unsaved/);

	restartApp(device);
	await openOnlyReport();
	await openDrawing();

	expect(screen.getByLabelText("Car outline: 1 broken mark")).toBeOnTheScreen();
});

test("a drawing at the point limit says that it is full", async () => {
	const points = Array.from({ length: 19_999 }, (_, index) => [(index % 1000) / 1000, 0.5]);
	await startWithDrawing([{ ...DENT_STROKE, points }]);

	await drawStroke();

	expect(await screen.findByText(/The drawing is full/)).toBeOnTheScreen();
});

test("a failed local write keeps the drawing open and says so", async () => {
	const { device } = await startWithStroke();
	device.setStorageFailure(true);

	await pressLabel("Save drawing");

	expect(await screen.findByText(/^Not saved: this phone's storage is full/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Car outline: 1 broken mark")).toBeOnTheScreen();
});

test("a report submitted while its drawing is open makes it read-only", async () => {
	const { area, report } = await startWithStroke();

	await area.secondAgent.post(`/reports/${report.id}/submit`, {});

	expect(await screen.findByText(/can't be changed. Your unsaved marks/)).toBeOnTheScreen();
	expect(screen.queryByLabelText("Save drawing")).toBeNull();
});
