import {
	countByFilter,
	filterReports,
	listFilters,
	omitEmptyFollowUps,
	preserveRows,
	sortReports,
} from "./reportList";

const OLDER = { id: "older", status: "new", createdAt: "2027-01-01T10:00:00Z", lat: 1, lng: 1 };
const NEWER = { id: "newer", status: "new", createdAt: "2027-01-01T10:00:00.5Z", lat: 2, lng: 2 };

test("an operator has no filter for a status that they cannot see", () => {
	expect(listFilters("operator")).not.toContain("new");
});

test("omitEmptyFollowUps leaves out an empty follow-up filter and keeps an empty status", () => {
	const rejected = { ...OLDER, status: "inspected", approval: { decision: "rejected" } };

	const filters = omitEmptyFollowUps(["new", "rejected", "recheck"], [rejected], "all");

	expect(filters).toEqual(["new", "rejected"]);
});

test("omitEmptyFollowUps keeps the selected filter", () => {
	expect(omitEmptyFollowUps(["recheck"], [], "recheck")).toEqual(["recheck"]);
});

test("the rejected filter drops a report that was submitted again", () => {
	const rejected = { ...OLDER, status: "inspected", approval: { decision: "rejected" } };
	const resubmitted = { ...rejected, status: "submitted" };

	expect(filterReports([rejected, resubmitted, NEWER], "rejected")).toEqual([rejected]);
});

test("the recheck filter keeps expired notices only", () => {
	const expired = { ...OLDER, notice: { expiresAt: "2020-01-01T00:00:00Z" } };
	const running = { ...OLDER, notice: { expiresAt: "2999-01-01T00:00:00Z" } };

	expect(filterReports([expired, running, NEWER], "recheck")).toEqual([expired]);
});

test("countByFilter counts the reports that each filter would show", () => {
	const held = { ...OLDER, hold: { reason: "Police enquiry" } };

	expect(countByFilter([held, NEWER], ["all", "new", "approved", "hold"])).toEqual([
		{ filter: "all", count: 2 },
		{ filter: "new", count: 2 },
		{ filter: "approved", count: 0 },
		{ filter: "hold", count: 1 },
	]);
});

test.each([
	[{ order: "newest" }, [NEWER, OLDER]],
	[{ order: "oldest" }, [OLDER, NEWER]],
	[{ order: "nearest", origin: { lat: 3, lng: 3 } }, [NEWER, OLDER]],
])("sortReports orders by %j", (sort, expected) => {
	expect(sortReports([OLDER, NEWER], sort)).toEqual(expected);
});

test("preserveRows counts a new match without adding its row", () => {
	const reports = [NEWER, OLDER];

	expect(preserveRows([OLDER], reports, reports)).toEqual({ rows: [OLDER], addedCount: 1 });
});

test("preserveRows keeps the updated row of a report that no longer matches", () => {
	const closed = { ...OLDER, status: "closed_invalid" };

	expect(preserveRows([OLDER], [], [closed]).rows).toEqual([closed]);
});

test("preserveRows drops a report that has left the phone", () => {
	expect(preserveRows([OLDER], [], []).rows).toEqual([]);
});
