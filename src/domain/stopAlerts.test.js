import { listStopAlerts, refreshWatchedStops } from "./stopAlerts";

const REPORT = { address: "3 Tanners Row", sheet: { plate: "BD62-LNW" } };
const WATCHED_STOP = {
	operationId: "operation",
	reportId: "report",
	plate: "BD62-LNW",
	address: "3 Tanners Row",
};

function createOperations(state, report) {
	return [{ id: "operation", stops: [{ reportId: "report", state, report }] }];
}

test("a pending stop becomes watched", () => {
	expect(refreshWatchedStops([], createOperations("pending"), () => REPORT)).toEqual([
		WATCHED_STOP,
	]);
});

test("a stop that was withdrawn before this phone saw it is not watched", () => {
	expect(refreshWatchedStops([], createOperations("held"), () => REPORT)).toEqual([]);
});

test("a withdrawn stop keeps its plate after its report has left the phone", () => {
	const watchedStops = refreshWatchedStops([WATCHED_STOP], createOperations("held"), () => null);

	expect(watchedStops).toEqual([WATCHED_STOP]);
});

test("a stop with an outcome is no longer watched", () => {
	expect(refreshWatchedStops([WATCHED_STOP], createOperations("collected"), () => null)).toEqual(
		[],
	);
});

test.each([
	["held", 1],
	["removed", 1],
	["cancelled", 1],
	["pending", 0],
	["collection_failed", 0],
])("a watched stop in state %s gives %i alerts", (state, expectedCount) => {
	expect(listStopAlerts([WATCHED_STOP], createOperations(state))).toHaveLength(expectedCount);
});

test("a vehicle that is already collected gives no alert", () => {
	const operations = createOperations("held", { status: "collected" });

	expect(listStopAlerts([WATCHED_STOP], operations)).toEqual([]);
});
