import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
	createAreaWithVehicles,
	openNewOperation,
	openOperation,
	openOperationsTab,
} from "../support/operationSteps";
import {
	fillField,
	pressButton,
	pressLabel,
	pressText,
	renderSignedInApp,
	setPickerValue,
} from "../support/renderApp";
import { waitForReport } from "../support/reportScreens";

const listIds = (reports) => reports.map(({ id }) => id);

async function openNewForm(area) {
	await openOperationsTab(area);
	await pressButton("New operation");
	await fillField("Truck", "Flatbed 4");
}

async function submitNewOperation(area) {
	await pressButton("Create operation");
	await screen.findByLabelText("Start operation");
	return (await area.operator.get("/operations"))[0];
}

test("check 9: an operation with three approved reports schedules them", async () => {
	const { area, reports } = await createAreaWithVehicles(3);
	await openNewForm(area);

	await pressButton("Choose vehicles");
	for (const { sheet } of reports) await pressLabel(new RegExp(`^${sheet.plate} `));
	await pressButton("Done");
	await submitNewOperation(area);

	const savedReports = await Promise.all(reports.map(area.getReport));
	expect(savedReports.map(({ status }) => status)).toEqual(Array(3).fill("scheduled"));
});

test("stops chosen on the map are saved in the order of the taps", async () => {
	const { area, reports } = await createAreaWithVehicles(2);
	await openNewForm(area);

	await pressButton("Choose vehicles");
	await pressLabel("Map");
	await pressLabel(reports[1].address);
	await pressLabel(reports[0].address);
	await pressButton("Done");

	expect((await submitNewOperation(area)).reportIds).toEqual([reports[1].id, reports[0].id]);
});

test("Select all chooses the vehicles that match the search", async () => {
	const { area, reports } = await createAreaWithVehicles(2);
	await openNewForm(area);

	await pressButton("Choose vehicles");
	fireEvent.changeText(await screen.findByPlaceholderText("Plate or street"), "alder");
	await pressButton("Select all");
	await pressButton("Done");

	expect((await submitNewOperation(area)).reportIds).toEqual([reports[1].id]);
});

test("a recent truck is chosen with one tap", async () => {
	const { area, reports } = await createAreaWithVehicles(1);
	await area.createOperation({ reports, truckLabel: "Crane 1" });
	await openOperationsTab(area);
	await screen.findByText("Crane 1");
	await pressButton("New operation");

	await pressLabel("Crane 1");

	await waitFor(() => expect(screen.getByLabelText("Truck")).toHaveDisplayValue("Crane 1"));
});

test("a vehicle that is held under another report is named under the stops", async () => {
	const { area, reports } = await createAreaWithVehicles(1);
	const duplicate = await area.createReport({ status: "inspected", sheet: { plate: "FG58-WSE" } });
	await area.agent.post(`/reports/${duplicate.id}/hold`, { reasonCode: "owner_objection" });
	await area.approver.delete(`/reports/${reports[0].id}/hold`);
	await openNewForm(area);
	await pressButton("Choose vehicles");
	await pressButton("Select all");
	await pressButton("Done");

	await pressButton("Create operation");

	expect(await screen.findByText(/^Another report of FG58-WSE is on hold/)).toBeOnTheScreen();
});

test("an operation without a vehicle is refused under the field", async () => {
	const { area } = await createAreaWithVehicles(0);
	await openNewForm(area);

	await pressButton("Create operation");

	expect(await screen.findByText("Choose at least one vehicle")).toBeOnTheScreen();
});

test("leaving a form with input asks first", async () => {
	const { area } = await createAreaWithVehicles(0);
	await openNewForm(area);

	await pressButton("Back");
	await pressButton("Keep editing");

	expect(screen.getByLabelText("Truck")).toHaveDisplayValue("Flatbed 4");
});

test("a vehicle that is held while the form is open must be removed first", async () => {
	const { area, reports } = await createAreaWithVehicles(1);
	await openNewForm(area);
	await pressButton("Choose vehicles");
	await pressLabel(/^FG58-WSE /);
	await pressButton("Done");

	await area.agent.post(`/reports/${reports[0].id}/hold`, { reasonCode: "owner_objection" });
	await screen.findByText("No longer available");
	await pressButton("Create operation");

	expect(await screen.findByText(/^Remove stop 1/)).toBeOnTheScreen();
});

test("a window may cross midnight", async () => {
	const { getOperation } = await openNewOperation(1);
	await pressButton("Edit operation");

	await pressButton(/^Until/);
	await setPickerValue("02:00");
	await screen.findByText("The next day");
	await pressButton("Save operation");

	await waitFor(async () => expect((await getOperation()).windowEnd).toBe("02:00"));
});

test("Shortest order sorts the stops from the phone's position and shows the saving", async () => {
	const { area, reports } = await createAreaWithVehicles(3);
	const { id } = await area.createOperation({ reports: [...reports].reverse() });
	await openOperation(area);

	await pressButton("Shortest order");

	expect(await screen.findByText(/^440 m shorter/)).toBeOnTheScreen();
	await waitFor(async () =>
		expect((await area.operator.get(`/operations/${id}`)).reportIds).toEqual(listIds(reports)),
	);
});

test("a stop is reordered without dragging", async () => {
	const { reports, getOperation } = await openNewOperation(2);

	await pressLabel(/^Stop 2,/);
	await pressButton(/Move up/);

	await waitFor(async () =>
		expect((await getOperation()).reportIds).toEqual([reports[1].id, reports[0].id]),
	);
});

test("a report is added to an operation from its detail", async () => {
	const { area, reports } = await createAreaWithVehicles(2);
	await area.createOperation({ reports: [reports[0]] });
	await renderSignedInApp(area.operator);
	await pressText(reports[1].address);

	await pressButton("Add to operation");
	await pressLabel(/08:00–12:00/);
	await pressButton("Add as last stop");

	await waitForReport(area, reports[1], { status: "scheduled" });
});

test("removing a stop returns its report to approved, with no alert for the same phone", async () => {
	const { area, reports } = await openNewOperation(2);

	await pressLabel(/^Stop 2,/);
	await pressButton(/Remove from operation/);
	await pressButton("Remove stop");

	await screen.findByText("Stop removed");
	await waitForReport(area, reports[1], { status: "approved" });
	expect(screen.queryByText("Do not collect")).toBeNull();
});

test("cancelling an operation returns its reports to approved", async () => {
	const { area, reports } = await openNewOperation(1);

	await pressButton("Cancel operation");
	await pressButton("Yes, cancel it");

	await screen.findByText(/^Ended /);
	await waitForReport(area, reports[0], { status: "approved" });
});

test("two edits of one operation show the conflict choice, which keeps both changes", async () => {
	const { area, operation, getOperation } = await openNewOperation(1);
	await pressButton("Edit operation");
	await fillField("Truck", "Crane 1");
	const theirChanges = { crewNote: "Bring skates", version: operation.version };
	await area.operator.patch(`/operations/${operation.id}`, theirChanges);

	await pressButton("Save operation");
	await screen.findByText("Updated by someone else");
	await pressButton("Save these choices");

	await waitFor(async () =>
		expect(await getOperation()).toMatchObject({ truckLabel: "Crane 1", crewNote: "Bring skates" }),
	);
});

test("a start during an edit is not a conflict", async () => {
	const { area, operation, getOperation } = await openNewOperation(1);
	await pressButton("Edit operation");
	await fillField("Truck", "Crane 1");
	await area.operator.post(`/operations/${operation.id}/start`, {});

	await pressButton("Save operation");

	await waitFor(async () => expect((await getOperation()).truckLabel).toBe("Crane 1"));
});
