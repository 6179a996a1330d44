import { groupUnsentWork } from "./unsentWork";

test("a report with a stopped item comes first", () => {
	const items = [
		{ reportId: "first", state: "pending" },
		{ reportId: "second", state: "failed" },
	];
	expect(groupUnsentWork(items, []).map(({ id }) => id)).toEqual(["second", "first"]);
});

test("a draft joins the items of its report", () => {
	const items = [{ reportId: "report", state: "pending" }];
	const drafts = [{ id: "offence:report:record", values: {} }];
	expect(groupUnsentWork(items, drafts)).toMatchObject([
		{ items, drafts: [{ type: "offence", recordId: "record" }] },
	]);
});

test("an item without a report is grouped under its operation", () => {
	const items = [{ operationId: "operation", state: "pending" }];
	expect(groupUnsentWork(items, [])).toMatchObject([{ id: "operation", items }]);
});
