import { fireEvent, screen } from "@testing-library/react-native";

import { drawNewArea, openAdminEntry, pressMap } from "../support/adminSteps";
import {
	fillField,
	pressButton,
	pressLabel,
	pressText,
	renderSignedInApp,
} from "../support/renderApp";
import { createTestArea } from "../support/testArea";

const SQUARE = [
	[52.47, -1.91],
	[52.49, -1.91],
	[52.49, -1.89],
	[52.47, -1.89],
];
const NORTH_EAST_CORNER = { lat: 52.489, lng: -1.891 };

async function setBoundary(area, polygon) {
	const { name, timezone, version } = await area.admin.get("/area");
	await area.admin.put("/area", { name, timezone, version, polygon });
}

async function createSquareArea() {
	const area = await createTestArea();
	await setBoundary(area, SQUARE);
	return area;
}

async function getPolygon(area) {
	return (await area.admin.get("/area?detail=full")).polygon;
}

async function dragPoint(number, [lat, lng]) {
	fireEvent(await screen.findByLabelText(`Point ${number}`), "dragEnd", { lat, lng });
}

async function deletePoint(number) {
	fireEvent(await screen.findByLabelText(`Point ${number}`), "press");
	await pressButton("Delete point");
}

async function saveBoundary() {
	await pressButton("Review");
	await pressButton("Save boundary");
	await screen.findByText("Boundary saved");
}

async function importBoundary(device, ring) {
	const coordinates = [[...ring, ring[0]].map(([lat, lng]) => [lng, lat])];
	const text = JSON.stringify({ type: "Polygon", coordinates });
	device.setNextDocumentResult({ name: "town.geojson", mimeType: "application/json", text });
	await pressButton(/^Import file/);
}

describe("a new area", () => {
	test("is created from the corners that the admin taps", async () => {
		const { unassignedAdmin } = await createTestArea();
		await renderSignedInApp(unassignedAdmin);

		await drawNewArea(SQUARE);
		await pressButton("Create area");

		expect(await screen.findByLabelText("Admin")).toBeOnTheScreen();
		expect(await unassignedAdmin.get("/area")).toMatchObject({
			name: "Westmere",
			noticePeriodDays: 7,
			polygon: SQUARE,
		});
	});

	test("keeps its drawing when the phone's time zone is refused", async () => {
		const device = await renderSignedInApp((await createTestArea()).unassignedAdmin);
		const fieldErrors = [{ field: "timezone", code: "unknown_timezone" }];
		const body = { code: "validation_failed", fieldErrors };
		device.stubResponses({ method: "POST", path: "/area" }, { status: 422, body });
		await drawNewArea(SQUARE);

		await pressButton("Create area");
		await screen.findByText("Choose a time zone from the list");
		await pressButton("Next: the boundary");

		expect(await screen.findAllByLabelText(/^Point \d/)).toHaveLength(4);
	});
});

test("a time zone is chosen by searching for its country", async () => {
	const area = await createTestArea();
	await openAdminEntry(area, /Area details/);

	await pressLabel(/^Time zone/);
	fireEvent.changeText(await screen.findByPlaceholderText("Country or city"), "france");
	await pressText("Paris");
	await pressButton("Save area");

	await screen.findByText("Area saved");
	expect((await area.admin.get("/area")).timezone).toBe("Europe/Paris");
});

test("saving the area's details keeps another admin's change to a different field", async () => {
	const area = await createTestArea();
	await openAdminEntry(area, /Area details/);
	await fillField("Notice period in days", "14");
	const { timezone, version } = await area.admin.get("/area");
	await area.admin.put("/area", { name: "Westmere", timezone, version });

	await pressButton("Save area");
	await screen.findByText(/changed while you were editing/);
	await pressButton("Save area");

	await screen.findByText("Area saved");
	expect(await area.admin.get("/area")).toMatchObject({ name: "Westmere", noticePeriodDays: 14 });
});

describe("the boundary editor", () => {
	test("saves added, dragged and deleted points", async () => {
		const area = await createSquareArea();
		await openAdminEntry(area, /^Boundary/);

		await pressMap([52.491, -1.9]);
		await dragPoint(1, [52.469, -1.911]);
		await deletePoint(5);
		await saveBoundary();

		expect(await getPolygon(area)).toEqual([
			[52.469, -1.911],
			SQUARE[1],
			[52.491, -1.9],
			SQUARE[2],
		]);
	});

	test("loads by itself when the connection returns", async () => {
		const area = await createSquareArea();
		const device = await renderSignedInApp(area.admin);
		await pressLabel("Admin");
		await screen.findByText("Boundary");
		await device.setConnected(false);
		await pressButton(/^Boundary/);
		await screen.findByText("Retry");

		await device.setConnected(true);

		expect(await screen.findByLabelText("Point 1")).toBeOnTheScreen();
	});

	test("refuses a shape that crosses itself until it is undone", async () => {
		await openAdminEntry(await createSquareArea(), /^Boundary/);

		await dragPoint(1, [52.48, -1.888]);
		expect(await screen.findByText(/The boundary crosses itself/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Review")).toBeDisabled();
		await pressLabel("Undo");

		expect(screen.queryByText(/The boundary crosses itself/)).toBeNull();
	});

	test("counts the reports that would be hidden before saving", async () => {
		const area = await createSquareArea();
		await area.createReport(NORTH_EAST_CORNER);
		await openAdminEntry(area, /^Boundary/);

		await deletePoint(3);
		await pressButton("Review");

		expect(await screen.findByText(/^1 report outside the new boundary/)).toBeOnTheScreen();
	});

	test("refuses a shape that would hide an approved report", async () => {
		const area = await createSquareArea();
		await area.createReport({ ...NORTH_EAST_CORNER, status: "approved" });
		await openAdminEntry(area, /^Boundary/);

		await deletePoint(3);
		await pressButton("Review");

		expect(await screen.findByText(/hide 1 vehicle approved for removal/)).toBeOnTheScreen();
		expect(screen.queryByLabelText("Save boundary")).toBeNull();
	});

	test("edits one of 5,000 points without simplifying the others", async () => {
		const area = await createTestArea();
		const circle = Array.from({ length: 5000 }, (_, index) => {
			const angle = (2 * Math.PI * index) / 5000;
			return [52.48 + 0.01 * Math.cos(angle), -1.9 + 0.01 * Math.sin(angle)];
		});
		await setBoundary(area, circle);
		await openAdminEntry(area, /^Boundary/);
		await screen.findByText(/^Zoom in to edit/);
		expect(screen.queryAllByLabelText(/^Point \d/)).toEqual([]);

		const region = { lat: 52.49, lng: -1.9, latDelta: 0.0003, lngDelta: 0.0003 };
		fireEvent(screen.getByTestId("boundary-map"), "regionChange", region);
		await dragPoint(1, [52.4901, -1.9]);
		await saveBoundary();

		expect(await getPolygon(area)).toEqual([[52.4901, -1.9], ...circle.slice(1)]);
	});
});

describe("a GeoJSON file", () => {
	test("is previewed, and replaces the boundary only when saved", async () => {
		const area = await createTestArea();
		const originalPolygon = await getPolygon(area);
		const device = await openAdminEntry(area, /^Boundary/);

		await importBoundary(device, SQUARE);
		await screen.findByText(/^town.geojson: 4 points/);
		expect(await getPolygon(area)).toEqual(originalPolygon);
		await saveBoundary();

		expect((await getPolygon(area)).sort()).toEqual([...SQUARE].sort());
	});

	test("in projected coordinates gets a message that says so", async () => {
		const device = await openAdminEntry(await createTestArea(), /^Boundary/);

		await importBoundary(
			device,
			SQUARE.map(([lat, lng]) => [lat * 10000, lng * 10000]),
		);

		expect(await screen.findByText(/uses projected coordinates/)).toBeOnTheScreen();
	});
});

describe("an address file", () => {
	async function importAddresses(text) {
		const device = await openAdminEntry(await createTestArea(), /^Addresses/);
		device.setNextDocumentResult({ name: "addresses.csv", mimeType: "text/csv", text });
		await pressButton("Import a CSV file");
	}

	test("is imported, with its skipped rows named", async () => {
		await importAddresses("Address;Latitude;Longitude\n3 Tanners Row;52,48;-1,9\n4 Tanners Row;;");

		expect(await screen.findByText("1 address imported")).toBeOnTheScreen();
		expect(screen.getByText("No coordinates")).toBeOnTheScreen();
		expect(screen.getByText("Line 3")).toBeOnTheScreen();
	});

	test("updates the area's address count", async () => {
		await importAddresses("address,latitude,longitude\n3 Tanners Row,52.48,-1.9");

		expect(await screen.findByText("Replace from a CSV file")).toBeOnTheScreen();
	});

	test("with an unclosed quotation mark gets a message that names the line", async () => {
		await importAddresses('address,latitude,longitude\n"3 Tanners Row,52.48,-1.9');

		expect(await screen.findByText(/^Line 2 has a misplaced quotation mark/)).toBeOnTheScreen();
	});

	test("without the needed columns gets a message that names them", async () => {
		await importAddresses("street,town\nTanners Row,Eastwick");

		expect(await screen.findByText(/needs columns named address/)).toBeOnTheScreen();
	});
});
