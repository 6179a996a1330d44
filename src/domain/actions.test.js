import { arrangeActions, getAvailableActions } from "./actions";

const HOLD = { reasonCode: "owner_objection" };

function arrangeFor(role, report, outboxItems) {
	return arrangeActions(getAvailableActions(report, role, outboxItems));
}

test.each([
	["agent", "new", "submit"],
	["agent", "inspected", "submit"],
	["agent", "submitted", null],
	["agent", "approved", null],
	["approver", "inspected", null],
	["approver", "submitted", "decide"],
	["operator", "approved", "operate"],
	["operator", "scheduled", "operate"],
	["operator", "collected", null],
	["admin", "submitted", null],
])("the primary action of role %s on status %s is %s", (role, status, expected) => {
	expect(arrangeFor(role, { status }).primary).toBe(expected);
});

test.each([
	["new", "close"],
	["submitted", null],
	["approved", null],
	["closed_invalid", null],
])("an agent's secondary action on status %s is %s", (status, expected) => {
	expect(arrangeFor("agent", { status }).secondary).toBe(expected);
});

test.each([
	["inspected", false],
	["submitted", true],
])("on status %s, whether an agent's menu has Close is %s", (status, expected) => {
	expect(arrangeFor("agent", { status }).menu.includes("close")).toBe(expected);
});

test.each(["submit", "close", "duplicate"])("a queued %s leaves only read actions", (type) => {
	expect(arrangeFor("agent", { status: "inspected" }, [{ type, state: "pending" }])).toEqual({
		primary: null,
		secondary: null,
		menu: ["viewUnsentChanges", "history", "shareCaseFile"],
	});
});

test("a refused submit allows editing again", () => {
	const items = [{ type: "submit", state: "failed" }];

	expect(getAvailableActions({ status: "inspected" }, "agent", items).edit).toBe(true);
});

test("a held report cannot be held again", () => {
	expect(arrangeFor("agent", { status: "new", hold: HOLD }).menu).not.toContain("hold");
});

test.each(["agent", "operator", "admin"])("role %s cannot release a hold", (role) => {
	expect(getAvailableActions({ status: "approved", hold: HOLD }, role).releaseHold).toBe(false);
});

test("an approver can release a hold beside deciding", () => {
	expect(arrangeFor("approver", { status: "submitted", hold: HOLD })).toMatchObject({
		primary: "decide",
		secondary: "releaseHold",
	});
});

test("an approver can release the hold that a late collection left", () => {
	expect(arrangeFor("approver", { status: "collected", hold: HOLD }).primary).toBe("releaseHold");
});

test.each([
	[HOLD, true],
	[null, false],
])("with hold %j, withdrawApproval is %s", (hold, expected) => {
	const actions = getAvailableActions({ status: "approved", hold }, "approver");

	expect(actions.withdrawApproval).toBe(expected);
});
