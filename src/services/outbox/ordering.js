import { getRecordKey } from "../../domain/records";
import { ITEM_TYPES } from "./itemTypes";

export function isSameRecord(item, otherItem) {
	return getRecordKey(item) === getRecordKey(otherItem);
}

/** Items of different lanes never wait for each other's turn on the connection. */
export function getLane(item) {
	if (item.files.some(({ kind }) => kind === "video")) return "video";
	return item.files.length > 0 ? "image" : "json";
}

function isSameQueue(item, otherItem) {
	return item.operationId
		? item.operationId === otherItem.operationId
		: item.reportId === otherItem.reportId;
}

function isBlockedBy(item, earlierItem) {
	if (!isSameQueue(item, earlierItem)) return false;
	if (ITEM_TYPES[item.type].endsEditing || isSameRecord(item, earlierItem)) return true;
	// A stopped item or a long upload must not keep the rest of the visit on the phone.
	return earlierItem.state === "pending" && getLane(earlierItem) !== "video";
}

/** Returns the pending items that wait for no earlier item. `items` is in send order. */
export function listSendableItems(items) {
	return items.filter(
		(item, index) =>
			item.state === "pending" &&
			!items.slice(0, index).some((earlierItem) => isBlockedBy(item, earlierItem)),
	);
}

/**
 * Returns the queued item that `newItem` replaces, or undefined when it has to follow them all.
 * An attempted item that is still pending may have been applied, so it is never replaced.
 */
export function findReplacedItem(items, newItem) {
	const stoppedItem = items.find((item) => item.state !== "pending" && isSameRecord(item, newItem));
	if (stoppedItem) return stoppedItem;
	const lastItem = items.filter((item) => isSameQueue(newItem, item)).pop();
	return lastItem?.attempts === 0 && isSameRecord(lastItem, newItem) ? lastItem : undefined;
}
