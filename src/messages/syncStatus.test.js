import { describeItemState, summarizeSync } from "./syncStatus";

const ITEM = { type: "sheet", state: "pending", files: [], lastError: null };

test.each([
	["Waiting to send", {}, { isOnline: false, isBlocked: true }],
	["Waiting for an earlier change", {}, { isBlocked: true }],
	["Sending", {}, { progress: 0 }],
	["Uploading 42%", { files: [{ uploaded: false }] }, { progress: 0.42 }],
	["Trying again", { lastError: { code: "network_error" } }, {}],
	["Updated by someone else", { state: "conflict" }, {}],
])("describeItemState returns %s", (expected, changes, context) => {
	const { label } = describeItemState({ ...ITEM, ...changes }, { isOnline: true, ...context });
	expect(label).toBe(expected);
});

test("a refusal names the field that was not accepted", () => {
	const fieldErrors = [{ field: "plate", code: "invalid_plate" }];
	const item = { ...ITEM, state: "failed", lastError: { code: "validation_failed", fieldErrors } };
	expect(describeItemState(item, {}).reason).toBe("Plate: Use 4 to 12 letters, digits or dashes.");
});

test.each([
	["Nothing to send", { isOnline: false }],
	["The last sync failed", { error: { code: "service_unavailable" } }],
	["Downloading reports", { hasSynced: false }],
	["Everything is synced", {}],
])("summarizeSync returns %s for an empty outbox", (expected, status) => {
	const { title } = summarizeSync({ items: [], isOnline: true, hasSynced: true, ...status });
	expect(title).toBe(expected);
});
