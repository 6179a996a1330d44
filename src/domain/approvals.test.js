import { findDecisionBlocker, listApprovalQueue, listLateCollections } from "./approvals";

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
	expect(findDecisionBlocker(report, USER, decision)).toBe(expectedBlocker);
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
