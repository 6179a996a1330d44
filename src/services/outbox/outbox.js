import { getRecordKey } from "../../domain/records";
import { createMutex } from "../../utils/concurrency";
import { createCollection } from "../store/collection";
import { ITEM_TYPES } from "./itemTypes";
import { findReplacedItem, isSameRecord } from "./ordering";

const NO_ITEMS = [];
const INITIAL_STATE = { state: "pending", attempts: 0, lastError: null };

function hasSameElements(list, otherList) {
	return list.length === otherList.length && list.every((item, index) => item === otherList[index]);
}

function describeError({ code = "unexpected_error", message, fieldErrors, currentRecord }) {
	return { code, detail: message, fieldErrors, currentRecord };
}

/** The persistent queue of user actions. `sender.js` delivers it. */
export function createOutbox({ storage, userId, createId, store, drafts, mediaFiles }) {
	const collection = createCollection({ storage, userId, name: "outbox" });
	const runExclusive = createMutex();
	let index = { records: null, items: NO_ITEMS, itemsByReportId: new Map() };

	/** Keeps each report's array identical while its items are, so that its row does not render. */
	function getIndex() {
		const records = collection.listRecords();
		if (index.records === records) return index;
		// A replaced item outlives its replacement if the app is killed between the two writes.
		const replacedIds = new Set(records.map((item) => item.replacedId));
		const items = records
			.filter((item) => !replacedIds.has(item.id))
			.sort((a, b) => a.sequence - b.sequence);
		const itemsByReportId = new Map();
		for (const reportId of new Set(items.map((item) => item.reportId))) {
			const previous = index.itemsByReportId.get(reportId) ?? NO_ITEMS;
			const current = items.filter((item) => item.reportId === reportId);
			itemsByReportId.set(reportId, hasSameElements(previous, current) ? previous : current);
		}
		index = { records, items, itemsByReportId };
		return index;
	}

	const listItems = () => getIndex().items;
	const getItem = (itemId) => listItems().find(({ id }) => id === itemId) ?? null;
	const getNextSequence = () => (listItems().at(-1)?.sequence ?? 0) + 1;
	const listFollowers = (item) =>
		listItems().filter((other) => other.sequence > item.sequence && isSameRecord(other, item));

	function describeSubject(reportId) {
		const report = store.reports.getRecord(reportId);
		if (!report) return null;
		const { referenceNumber, address, sheet } = report;
		return { referenceNumber, address, plate: sheet?.plate ?? null };
	}

	async function removeItem(item) {
		await collection.removeRecords([item.replacedId, item.id]);
		await mediaFiles.deleteUnusedFiles(item.files, listItems());
	}

	async function insertItem(item, replacedItem) {
		const keepsTurn = replacedItem && !ITEM_TYPES[item.type].endsEditing;
		const sequence = keepsTurn ? replacedItem.sequence : getNextSequence();
		const newItem = { ...item, ...INITIAL_STATE, id: createId(), sequence };
		if (replacedItem) await collection.removeRecords([replacedItem.replacedId]);
		await collection.putRecords([{ ...newItem, replacedId: replacedItem?.id }]);
		// The new item is stored, so a failed removal is not a failed save; `getIndex` hides the rest.
		if (replacedItem) await removeItem(replacedItem).catch(() => {});
		return newItem;
	}

	/** Runs `task` on the item's current state, unless it was discarded or replaced meanwhile. */
	function changeItem(itemId, task) {
		return runExclusive(() => {
			const item = getItem(itemId);
			return item && task(item);
		});
	}

	async function updateItem(item, changes) {
		const updatedItem = { ...item, ...changes };
		await collection.putRecords([updatedItem]);
		return updatedItem;
	}

	return {
		subscribe: collection.subscribe,
		load: collection.loadRecords,
		listItems,
		getItem,
		listReportItems: (reportId) => getIndex().itemsByReportId.get(reportId) ?? NO_ITEMS,

		/**
		 * Resolves once the action and its files are stored, and rejects with a StorageError otherwise.
		 * `files` are `{id, uri, kind, purpose, mimeType}`. A versioned edit takes its base from the
		 * form that `drafts.openForm` registered.
		 */
		async enqueue({ payload = {}, files = [], ...reference }) {
			const storedFiles = await Promise.all(files.map(mediaFiles.importFile));
			return runExclusive(() => {
				const { isVersioned } = ITEM_TYPES[reference.type];
				const item = {
					...reference,
					payload,
					files: storedFiles,
					base: isVersioned ? drafts.getBase(getRecordKey(reference)) : null,
					subject: describeSubject(reference.reportId),
					createdAt: new Date().toISOString(),
				};
				return insertItem(item, findReplacedItem(listItems(), item));
			});
		},

		/** Queues a failed item again. The server stored no result for it, so it gets a new id. */
		retryItem: (itemId) =>
			changeItem(itemId, (item) => (item.state === "failed" ? insertItem(item, item) : item)),

		/** Queues the user's choice of values on top of the server copy that caused the conflict. */
		resolveConflict: (itemId, payload) =>
			changeItem(itemId, (item) =>
				insertItem({ ...item, payload, base: item.lastError.currentRecord }, item),
			),

		discardItem: (itemId) => changeItem(itemId, removeItem),

		/** Stores the attempt and returns the item to send, or null if it no longer exists. */
		beginAttempt: (itemId) =>
			changeItem(itemId, (item) => updateItem(item, { attempts: item.attempts + 1 })),

		markFileUploaded: (itemId, fileId) =>
			changeItem(itemId, (item) =>
				updateItem(item, {
					files: item.files.map((file) =>
						file.id === fileId ? { ...file, uploaded: true } : file,
					),
				}),
			),

		recordRetryableError: (itemId, error) =>
			changeItem(itemId, (item) => updateItem(item, { lastError: describeError(error) })),

		recordRefusal: (itemId, error) =>
			changeItem(itemId, (item) => {
				// A later save of the record holds all of this one's values, and gets its own answer.
				const isSuperseded = ITEM_TYPES[item.type].isVersioned && listFollowers(item).length > 0;
				if (isSuperseded) return removeItem(item);
				const isConflict = error.code === "version_conflict" && error.currentRecord;
				const state = isConflict ? "conflict" : "failed";
				return updateItem(item, { state, lastError: describeError(error) });
			}),

		/** Removes `sentItem` last: after a crash its replay returns `result` and this runs again. */
		acknowledgeItem: (sentItem, result) =>
			runExclusive(async () => {
				if (ITEM_TYPES[sentItem.type].isVersioned) {
					const derivedItems = listFollowers(sentItem).filter(
						(item) => item.base?.version === sentItem.base?.version,
					);
					await collection.putRecords(derivedItems.map((item) => ({ ...item, base: result })));
					await drafts.rebase(getRecordKey(sentItem), sentItem.base, result);
				}
				await removeItem(sentItem);
			}),

		clear: () => runExclusive(collection.clearRecords),
	};
}
