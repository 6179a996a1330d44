import { getRecordKey } from "../../domain/records";
import { isItemStopped } from "../../domain/unsentWork";
import { groupRecords } from "../../utils/objects";
import { ITEM_TYPES } from "./itemTypes";

export function isSameRecord(item, otherItem) {
	return getRecordKey(item) === getRecordKey(otherItem);
}

/** Items of different lanes never wait for each other's turn on the connection. */
export function getLane(item) {
	if (item.files.some(({ kind }) => kind === "video")) return "video";
	return item.files.length > 0 ? "image" : "json";
}

function getQueueId(item) {
	return item.operationId ?? item.reportId;
}

function isBlockedBy(item, earlierItem) {
	if (ITEM_TYPES[item.type].endsEditing || isSameRecord(item, earlierItem)) return true;
	if (item.type === "mediaRemoval" && item.recordId === earlierItem.recordId) return true;
	// A stopped item or a long upload must not keep the rest of the visit on the phone.
	return earlierItem.state === "pending" && getLane(earlierItem) !== "video";
}

function isSendable(item, index, queue) {
	return (
		item.state === "pending" &&
		!queue.some((otherItem, otherIndex) => otherIndex < index && isBlockedBy(item, otherItem))
	);
}

/** Returns the pending items that wait for no earlier item. `items` is in send order. */
export function listSendableItems(items) {
	return [...groupRecords(items, getQueueId).values()].flatMap((queue) => queue.filter(isSendable));
}

/** Whether `laterItem` leaves nothing of `item` for the user to decide if the server refuses it. */
export function isSupersededBy(item, laterItem) {
	return ITEM_TYPES[item.type].isVersioned
		? isSameRecord(item, laterItem)
		: item.type === "media" && laterItem.recordId === item.recordId;
}

/**
 * Returns the queued item that `newItem` replaces, or undefined when it has to follow them all.
 * An attempted item that is still pending may have been applied, so it is never replaced.
 */
export function findReplacedItem(items, newItem) {
	const { endsEditing, isVisit } = ITEM_TYPES[newItem.type];
	const queue = items.filter((item) => getQueueId(item) === getQueueId(newItem));
	const stoppedItem = queue.find(
		(item) =>
			isItemStopped(item) &&
			(isSameRecord(item, newItem) || (endsEditing && ITEM_TYPES[item.type].endsEditing)),
	);
	if (stoppedItem) return stoppedItem;
	const lastItem = queue.at(-1);
	const isReplaceable = !isVisit && lastItem?.attempts === 0 && isSameRecord(lastItem, newItem);
	return isReplaceable ? lastItem : undefined;
}
