import { delayRequests, disconnect, setNextDocument } from "../deviceSteps.mjs";
import { fillField, pressButton, waitForText } from "../pageSteps.mjs";
import { createQueryScenes, createTabSceneFactory, createUserGetter } from "../sceneFactories.mjs";

const ADDRESS_FILE_LINES = [
	"address,latitude,longitude",
	"3 Tanners Row,52.48,-1.9",
	"5 Tanners Row,52.481,-1.9",
	"7 Tanners Row,,",
	",52.48,-1.9",
	"9 Tanners Row,,",
];
const TIMEZONE_BUTTON_NAMES = [/Area details/, /^Time zone/];

const createScene = createTabSceneFactory("Admin", "admin");
const getNewAdmin = createUserGetter("admin");

async function importAddresses(page, lines = ADDRESS_FILE_LINES) {
	await setNextDocument(page, "eastwick-addresses.csv", lines.join("\n"));
	await pressButton(page, "Import a CSV file");
}

async function dragPoint(page, number, { x, y }) {
	await page.getByLabel(`Point ${number}`, { exact: true }).hover();
	await page.mouse.down();
	await page.mouse.move(x, y, { steps: 4 });
	await page.mouse.up();
}

async function reviewMovedPoint(page, position) {
	await dragPoint(page, 3, position);
	await pressButton(page, "Review");
	await waitForText(page, "Keep editing");
}

function createNewAreaScene(name, after) {
	return {
		name,
		getUser: createUserGetter("unassignedAdmin"),
		async prepare(page) {
			await pressButton(page, "Create your area");
			await fillField(page, "Area name", "Westmere");
			await after?.(page);
		},
	};
}

const detailScenes = [
	createScene("details", [/Area details/]),
	createScene("details-offline", [/Area details/], { before: disconnect }),
	createScene("timezones", TIMEZONE_BUTTON_NAMES, { isMain: true, readyText: "Albania" }),
	createScene("timezones-no-results", TIMEZONE_BUTTON_NAMES, {
		after: (page) => page.getByPlaceholder("Country or city").fill("Lyon"),
	}),
	...createQueryScenes(createScene, "timezones", TIMEZONE_BUTTON_NAMES, "/area/timezones"),
];

const addressScenes = [
	createScene("addresses-imported", [/^Addresses/], {
		getUser: getNewAdmin,
		after: importAddresses,
		readyText: "2 addresses imported",
	}),
	createScene("addresses-importing", [/^Addresses/], {
		getUser: getNewAdmin,
		before: (page) => delayRequests(page, { path: "/area/addresses" }),
		after: importAddresses,
	}),
	createScene("addresses-error", [/^Addresses/], {
		getUser: getNewAdmin,
		after: (page) => importAddresses(page, [...ADDRESS_FILE_LINES, '"11 Tanners Row,52.48,-1.9']),
		readyText: /^Line 7/,
	}),
	createScene("addresses-offline", [/^Addresses/], { before: disconnect }),
];

const boundaryScenes = [
	createScene("boundary", [/^Boundary/, "Point 3"], { isMain: true }),
	createScene("boundary-crossing", [/^Boundary/], {
		after: (page) => dragPoint(page, 3, { x: 150, y: 690 }),
		readyText: /crosses itself/,
	}),
	createScene("boundary-review", [/^Boundary/], {
		after: (page) => reviewMovedPoint(page, { x: 220, y: 240 }),
	}),
	createScene("boundary-refusal", [/^Boundary/], {
		after: (page) => reviewMovedPoint(page, { x: 200, y: 520 }),
	}),
	createScene("boundary-import-error", [/^Boundary/, /Import file/], {
		before: (page) => setNextDocument(page, "eastwick.kml", "<kml/>"),
		readyText: /isn't a GeoJSON file/,
	}),
	createScene("boundary-location-denied", [/^Boundary/, "Show my location"], {
		async before(page) {
			await page.evaluate(() => window.fakeDevice.setPermission("location", "denied"));
			await page.reload();
		},
		readyText: /move the map by hand/,
	}),
	createScene("boundary-offline", [/^Boundary/, "Point 3"], { after: disconnect }),
	...createQueryScenes(createScene, "boundary", [/^Boundary/], /^\/area$/),
];

const newAreaScenes = [
	createNewAreaScene("new"),
	createNewAreaScene("new-offline", disconnect),
	createNewAreaScene("new-boundary", async (page) => {
		await pressButton(page, "Next: the boundary");
		await waitForText(page, /Tap each corner/);
		await page.mouse.click(90, 330);
		await page.mouse.click(280, 290);
		await page.mouse.click(310, 540);
		await page.mouse.click(110, 560);
	}),
];

export const scenes = [...newAreaScenes, ...detailScenes, ...addressScenes, ...boundaryScenes];
