import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { ReportSummary } from "../../src/components/reports/ReportSummary";
import { lightPalette } from "../../src/theme/colors";
import {
	fillField,
	pressButton,
	pressLabel,
	renderSignedInApp,
	restartApp,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";
import { createTestDevice } from "../support/testDevice";

// Every row renders one ReportSummary, so its calls count row renders.
jest.mock("../../src/components/reports/ReportSummary", () => {
	const actual = jest.requireActual("../../src/components/reports/ReportSummary");
	return { ReportSummary: jest.fn(actual.ReportSummary) };
});

const DAY_MS = 24 * 60 * 60 * 1000;

let area;

beforeEach(async () => {
	area = await createTestArea();
});

// The list recycles its rows, so their order in the tree is not their order on the screen.
function listShownAddresses() {
	return screen.UNSAFE_getByType(FlashList).props.data.map(({ address }) => address);
}

function getBackgroundColor(element) {
	return StyleSheet.flatten(element.props.style)?.backgroundColor;
}

function createDistantReport(fields) {
	return area.createReport({ address: "3 Tanners Row", lat: area.center.lat + 0.005, ...fields });
}

test("check 2: a report pushed by the public feed appears within 10 s as New", async () => {
	await area.anonymous.post(`/dev/public/areas/${area.id}/connect`, {});
	await renderSignedInApp(area.agent);
	await screen.findByText("No reports in your area");

	await area.anonymous.post(`/dev/public/areas/${area.id}/reports`, area.center);

	expect(await screen.findByText("Reported by a resident", {}, { timeout: 10000 })).toBeVisible();
	expect(screen.getByText("New")).toBeVisible();
});

test("a row shows an unknown plate, the address, status, age and sync badge", async () => {
	await area.createReport();

	await renderSignedInApp(area.agent);

	for (const text of ["unknown", "14 Foundry Lane", "New", /^Today/, "Synced"]) {
		expect(await screen.findByText(text)).toBeVisible();
	}
});

test("a rejected report is marked in the list and has a filter", async () => {
	const { id, version } = await area.createReport({ status: "submitted" });
	await renderSignedInApp(area.agent);

	const rejection = { decision: "rejected", note: "No plate photo", version };
	await area.approver.post(`/reports/${id}/decision`, rejection);

	expect(await screen.findByText("Rejected")).toBeVisible();
	expect(screen.getByLabelText("Rejected 1")).toBeVisible();
});

test("the header changes from Live to Offline with the connection", async () => {
	const device = await renderSignedInApp(area.agent);
	await screen.findByText(/· Live$/);

	await device.setConnected(false);

	expect(await screen.findByText(/· Offline$/)).toBeVisible();
});

test("a failed first sync offers Retry", async () => {
	await area.createReport();
	const device = createTestDevice();
	const outage = device.stubResponses({ path: /^\/reports/, count: Infinity }, { status: 503 });
	await renderSignedInApp(area.agent, { device });
	const retryButton = await screen.findByLabelText("Retry");

	outage.remove();
	fireEvent.press(retryButton);

	expect(await screen.findByText("14 Foundry Lane")).toBeVisible();
});

describe("with an inspected report and a newer, more distant one", () => {
	let device;
	let distantReport;

	beforeEach(async () => {
		await area.createReport({ status: "inspected", photoCount: 0 });
		distantReport = await createDistantReport();
		device = await renderSignedInApp(area.agent);
		await screen.findByText("3 Tanners Row");
	});

	test("search finds a plate typed in lower case with a space", async () => {
		await fillField("Search", "kx09 r");

		await waitFor(() => expect(listShownAddresses()).toEqual(["14 Foundry Lane"]));
	});

	test("a status chip shows only that status", async () => {
		await pressLabel("New 1");

		expect(listShownAddresses()).toEqual(["3 Tanners Row"]);
	});

	test("sorting by distance puts the nearest report first", async () => {
		await pressButton("Sort: Newest first");
		await pressLabel("Nearest first");

		await waitFor(() => expect(listShownAddresses()).toEqual(["14 Foundry Lane", "3 Tanners Row"]));
	});

	test("a report that arrives during a touch waits behind a button", async () => {
		fireEvent(screen.getByText("3 Tanners Row"), "touchStart");

		await area.createReport({ address: "9 Mill Lane" });

		await screen.findByText("1 new report");
		expect(listShownAddresses()).toEqual(["3 Tanners Row", "14 Foundry Lane"]);
		await pressButton("1 new report");
		expect(listShownAddresses()).toContain("9 Mill Lane");
	});

	test("one changed report renders one row", async () => {
		await screen.findByText(/· Live$/);
		await screen.findByText("Today · 0 m");
		ReportSummary.mockClear();

		await area.agent.post(`/reports/${distantReport.id}/hold`, { reasonCode: "reported_stolen" });

		await screen.findByText("On hold");
		expect(ReportSummary.mock.calls.map(([{ report }]) => report.id)).toEqual([distantReport.id]);
	});

	test.each([
		["new", "3 Tanners Row, New"],
		["inspected", "14 Foundry Lane, Inspected"],
	])("the pin of a report with status %s has that status's colour", async (status, label) => {
		await pressLabel("Map");

		const pin = await screen.findByLabelText(label);

		const colors = pin.findAll(({ type }) => type === "View").map(getBackgroundColor);
		expect(colors).toContain(lightPalette.pins[status]);
	});

	test("a map pin opens its report's sheet without a connection", async () => {
		await device.setConnected(false);
		await pressLabel("Map");

		await pressLabel("3 Tanners Row, New");
		await pressButton("Open report");

		expect(await screen.findByText(`Report ${distantReport.referenceNumber}`)).toBeVisible();
	});
});

test("the map lists every report at one position", async () => {
	await area.createReport();
	await area.createReport({ address: "15 Foundry Lane" });
	await renderSignedInApp(area.agent);
	await pressLabel("Map");

	await pressLabel("2 reports");

	await screen.findByText("2 reports at this spot");
	expect(screen.getAllByText(/^1[45] Foundry Lane$/)).toHaveLength(2);
});

describe("31 days after a report was closed", () => {
	let dateSpy;

	afterEach(() => dateSpy.mockRestore());

	test("search finds it in the archive and opens it", async () => {
		const report = await area.createReport({ status: "closed_invalid" });
		const device = await renderSignedInApp(area.agent);
		await screen.findByText(report.address);
		const getRealNow = Date.now;
		dateSpy = jest.spyOn(Date, "now").mockImplementation(() => getRealNow() + 31 * DAY_MS);
		restartApp(device);
		await screen.findByText("No reports in your area");

		await fillField("Search", "foundry");
		await screen.findByText("From the archive");
		fireEvent.press(screen.getByText(report.address));

		expect(await screen.findByText("Closed: Vehicle not there")).toBeVisible();
	});
});
