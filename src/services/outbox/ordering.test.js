import { findReplacedItem, listSendableItems } from "./ordering";

const VIDEO = { recordId: "video-1", files: [{ kind: "video" }] };
const FAILED = { state: "failed", attempts: 1 };
const STOP = { operationId: "operation-1" };

function createItem(type, fields) {
	return { type, reportId: "report-1", files: [], state: "pending", attempts: 0, ...fields };
}

describe("listSendableItems", () => {
	test.each([
		["an earlier item of its report", createItem("sheet"), createItem("offence")],
		["a stopped save of its record", createItem("sheet", FAILED), createItem("sheet")],
		["a video, if it is a submit", createItem("media", VIDEO), createItem("submit")],
		["a stopped item, if it is a close", createItem("sheet", FAILED), createItem("close")],
		[
			"the upload that it removes",
			createItem("media", VIDEO),
			createItem("mediaRemoval", { recordId: "video-1" }),
		],
		[
			"the start of its operation",
			createItem("start", { ...STOP, reportId: undefined }),
			createItem("outcome", STOP),
		],
	])("an item waits for %s", (name, earlierItem, item) => {
		expect(listSendableItems([earlierItem, item])).not.toContain(item);
	});

	test.each([
		["another report", createItem("sheet", { reportId: "report-2" }), createItem("submit")],
		["a video", createItem("media", VIDEO), createItem("sheet")],
		["a stopped save of another record", createItem("offence", FAILED), createItem("sheet")],
	])("an item does not wait for %s", (name, earlierItem, item) => {
		expect(listSendableItems([earlierItem, item])).toContain(item);
	});

	test("a stopped item is not sent", () => {
		expect(listSendableItems([createItem("sheet", FAILED)])).toEqual([]);
	});
});

describe("findReplacedItem", () => {
	test.each([
		["the last save if it was never attempted", [createItem("sheet")], createItem("sheet")],
		[
			"a stopped save in any position",
			[createItem("sheet", FAILED), createItem("offence")],
			createItem("sheet"),
		],
		["a refused submit, if it is a close", [createItem("submit", FAILED)], createItem("close")],
		[
			"an unsent outcome of the same stop",
			[createItem("outcome", STOP)],
			createItem("outcome", STOP),
		],
	])("a new item replaces %s", (name, items, newItem) => {
		expect(findReplacedItem(items, newItem)).toBe(items[0]);
	});

	test.each([
		["an attempted save", [createItem("sheet", { attempts: 1 })], createItem("sheet")],
		[
			"a save that is not the last item",
			[createItem("sheet"), createItem("offence")],
			createItem("sheet"),
		],
		[
			"another offence",
			[createItem("offence", { recordId: "a" })],
			createItem("offence", { recordId: "b" }),
		],
		["an earlier visit", [createItem("reinspection")], createItem("reinspection")],
		[
			"an outcome of another operation",
			[createItem("outcome", { ...FAILED, operationId: "operation-2" })],
			createItem("outcome", STOP),
		],
	])("a new item does not replace %s", (name, items, newItem) => {
		expect(findReplacedItem(items, newItem)).toBeUndefined();
	});
});
