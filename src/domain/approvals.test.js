import {
	findDecisionBlocker,
	findHeldDuplicate,
	findNextCase,
	hasSameEvidence,
	listApprovalQueue,
	listLateCollections,
} from "./approvals";

const USER = { id: "approver" };
const HOLD = { reasonCode: "reported_stolen" };

test("the queue has only submitted reports, the oldest submission first", () => {
	const reports = [
		{ id: "recent", status: "submitted", submittedAt: "2027-01-10T09:00:00Z" },
		{ id: "decided", status: "approved", submittedAt: "2027-01-01T09:00:00Z" },
		{ id: "old", status: "submitted", submittedAt: "2027-01-08T09:00:00Z" },
	];

	expect(listApprovalQueue(reports).map(({ id }) => id)).toEqual(["old", "recent"]);
});

test.each([
	["approved", { submittedBy: USER.id }, "own_submission"],
	["rejected", { submittedBy: USER.id }, "own_submission"],
	["approved", { hold: HOLD }, "held"],
	["rejected", { hold: HOLD }, null],
	["approved", { submittedBy: "agent" }, null],
])("the blocker of %s for %j is %s", (decision, report, expectedBlocker) => {
	expect(findDecisionBlocker({ report, user: USER, decision })).toBe(expectedBlocker);
});

test.each([
	["approved", "plate_held"],
	["rejected", null],
])("the blocker of %s with a held duplicate is %s", (decision, expectedBlocker) => {
	const heldDuplicate = { hold: HOLD };

	expect(findDecisionBlocker({ report: {}, heldDuplicate, user: USER, decision })).toBe(
		expectedBlocker,
	);
});

test.each([
	["the same plate, spelled differently", "KX09-RTV", { sheet: { plate: "KX09RTV" } }, true],
	["another plate", "KX09-RTV", { sheet: { plate: "YP57-OAC" } }, false],
	["the same placeholder plate", "UNKNOWN", { sheet: { plate: "UNKNOWN" } }, false],
	["no plate on either", null, { sheet: null }, false],
	["no hold", "KX09-RTV", { sheet: { plate: "KX09-RTV" }, hold: null }, false],
	["an ended report", "KX09-RTV", { sheet: { plate: "KX09-RTV" }, status: "collected" }, false],
])("findHeldDuplicate with %s", (_, plate, otherFields, isMatchExpected) => {
	const report = { id: "report", status: "submitted", sheet: { plate }, hold: HOLD };
	const other = { id: "other", status: "inspected", hold: HOLD, ...otherFields };

	expect(findHeldDuplicate(report, [report, other])).toBe(isMatchExpected ? other : null);
});

describe("findNextCase", () => {
	const createCase = (day, fields) => ({
		id: `case-${day}`,
		status: "submitted",
		submittedAt: `2027-01-0${day}T09:00:00Z`,
		...fields,
	});

	test("skips the cases that the user cannot approve", () => {
		const reports = [
			createCase(1),
			createCase(2, { hold: HOLD }),
			createCase(3, { submittedBy: USER.id }),
			createCase(4),
		];

		expect(findNextCase(reports[0], reports, USER).id).toBe("case-4");
	});

	test("does not return to an earlier case", () => {
		const reports = [createCase(1), createCase(2)];

		expect(findNextCase(reports[1], reports, USER)).toBeNull();
	});
});

test.each([
	[{ hold: HOLD }, true],
	[{ notice: { expiresAt: "2027-01-17T09:00:00Z" } }, false],
	[{ submittedAt: "2027-01-11T09:00:00Z" }, false],
])("hasSameEvidence after the change %j is %s", (changes, isSameExpected) => {
	const report = { version: 4, hold: null, notice: null, submittedAt: "2027-01-10T09:00:00Z" };

	expect(hasSameEvidence({ ...report, ...changes, version: 5 }, report)).toBe(isSameExpected);
});

test.each([
	["a recent late collection", { isLate: true }, "2027-01-19", null, 1],
	["an old late collection", { isLate: true }, "2027-01-01", null, 0],
	["an old late collection on hold", { isLate: true }, "2027-01-01", HOLD, 1],
	["an ordinary collection", { isLate: false }, "2027-01-19", null, 0],
])("listLateCollections with %s", (_, collection, endedAt, hold, expectedCount) => {
	const reports = listLateCollections([{ collection, endedAt, hold }], Date.parse("2027-01-20"));

	expect(reports).toHaveLength(expectedCount);
});
