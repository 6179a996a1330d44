import {
	appendReportIds,
	applyPartialOrder,
	buildDraftStops,
	buildOperationView,
	listRecentTrucks,
	MAX_STOP_COUNT,
	moveId,
} from "./operations";

const STOP_TIME = "2027-01-10T09:00:00Z";
const EARLIER_TIME = "2027-01-10T08:00:00Z";
const LATER_TIME = "2027-01-10T10:00:00Z";

function buildView({ status = "in_progress", state = "pending", report = null, items = [] }) {
	const operation = {
		id: "operation",
		status,
		reportIds: state === "held" ? [] : ["report"],
		stops: [{ reportId: "report", state, updatedAt: STOP_TIME }],
	};
	const outboxItems = items.map((item) => ({
		operationId: "operation",
		state: "pending",
		...item,
	}));
	return buildOperationView(operation, outboxItems, () => report);
}

function createOutcomeItem(outcome, fields) {
	return { type: "outcome", reportId: "report", payload: { outcome }, ...fields };
}

describe("buildOperationView", () => {
	test("a queued start starts the operation and keeps the server's status", () => {
		const view = buildView({ status: "planned", items: [{ type: "start" }] });

		expect(view).toMatchObject({ isStarted: true, status: "planned" });
	});

	test("a queued outcome for the last pending stop finishes the operation", () => {
		expect(buildView({ items: [createOutcomeItem("not_found")] }).isFinished).toBe(true);
	});

	test("the last destination is that of the latest collection, sent or queued", () => {
		const report = { collection: { destination: "North pound", occurredAt: EARLIER_TIME } };
		const payload = { outcome: "collected", destination: "South yard", occurredAt: LATER_TIME };
		const items = [{ type: "outcome", reportId: "other", payload }];

		expect(buildView({ state: "collected", report, items }).lastDestination).toBe("South yard");
	});

	test("a refused outcome leaves its stop pending", () => {
		const view = buildView({ items: [createOutcomeItem("collected", { state: "failed" })] });

		expect(view.pendingStops).toHaveLength(1);
	});

	test.each([
		["collected", "collected"],
		["not_found", "held"],
	])("a held stop with a queued %s is %s", (outcome, expectedState) => {
		const view = buildView({ state: "held", items: [createOutcomeItem(outcome)] });

		expect(view.stops[0].state).toBe(expectedState);
	});

	test("an acknowledged outcome shows before the operation is synced", () => {
		const view = buildView({ report: { status: "collected", updatedAt: LATER_TIME } });

		expect(view.stops[0].state).toBe("collected");
	});

	test("a failure from an earlier operation does not end a new stop", () => {
		const report = { status: "approved", collectionFailure: {}, updatedAt: EARLIER_TIME };

		expect(buildView({ report }).stops[0].state).toBe("pending");
	});
});

test("a held report is an unavailable draft stop", () => {
	const reports = [{ id: "report", status: "approved", hold: {} }];

	expect(buildDraftStops(["report"], null, reports)[0].state).toBe("unavailable");
});

test("applyPartialOrder keeps the index of the other ids", () => {
	expect(applyPartialOrder(["a", "b", "c", "d"], ["d", "a"])).toEqual(["d", "b", "c", "a"]);
});

test("applyPartialOrder does not restore an id that has been removed", () => {
	expect(applyPartialOrder(["a", "b"], ["b", "removed", "a"])).toEqual(["b", "a"]);
});

test.each([
	[-1, ["b", "a", "c"]],
	[1, ["a", "c", "b"]],
])("moveId by %i", (offset, expectedIds) => {
	expect(moveId(["a", "b", "c"], "b", offset)).toEqual(expectedIds);
});

test("appendReportIds keeps the existing order and adds no id twice", () => {
	expect(appendReportIds(["c", "a"], ["a", "b", "c"])).toEqual(["c", "a", "b"]);
});

test("appendReportIds stops at the maximum stop count", () => {
	const addedIds = Array.from({ length: MAX_STOP_COUNT }, (_, index) => `report-${index}`);

	expect(appendReportIds(["first"], addedIds)).toHaveLength(MAX_STOP_COUNT);
});

test("listRecentTrucks names each truck once, the most recent first", () => {
	const operations = [
		{ truckLabel: "Crane 1", updatedAt: EARLIER_TIME },
		{ truckLabel: "Flatbed 2", updatedAt: STOP_TIME },
		{ truckLabel: "Crane 1", updatedAt: LATER_TIME },
	];

	expect(listRecentTrucks(operations)).toEqual(["Crane 1", "Flatbed 2"]);
});
