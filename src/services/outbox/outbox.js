import { getRecordKey } from "../../domain/records";
import { createMutex } from "../../utils/concurrency";
import { groupRecords, hasSameElements } from "../../utils/objects";
import { createCollection } from "../store/collection";
import { ITEM_TYPES } from "./itemTypes";
import { findReplacedItem, isSameRecord, isSupersededBy } from "./ordering";

const NO_ITEMS = [];

/** A restored database may lack a file that was uploaded, and uploading it again is idempotent. */
function resetItem(item) {
	const files = item.files.map((file) => ({ ...file, uploaded: false }));
	return { ...item, files, state: "pending", lastError: null };
}

function describeError({ code = "unexpected_error", message, fieldErrors, currentRecord }) {
	return { code, detail: message, fieldErrors, currentRecord };
}

/** The persistent queue of user actions. `sender.js` delivers it. */
export function createOutbox({ storage, userId, createId, store, drafts, mediaFiles }) {
	const collection = createCollection({ storage, userId, name: "outbox", idField: "storageId" });
	const runExclusive = createMutex();
	let index = { records: null, items: NO_ITEMS, itemsByReportId: new Map() };

	/** Keeps each report's array identical while its items are, so that its row does not render. */
	function getIndex() {
		const records = collection.listRecords();
		if (index.records === records) return index;
		const items = [...records].sort((a, b) => a.sequence - b.sequence);
		const itemsByReportId = groupRecords(items, (item) => item.reportId);
		for (const [reportId, previousItems] of index.itemsByReportId) {
			if (hasSameElements(previousItems, itemsByReportId.get(reportId) ?? NO_ITEMS)) {
				itemsByReportId.set(reportId, previousItems);
			}
		}
		index = { records, items, itemsByReportId };
		return index;
	}

	const listItems = () => getIndex().items;
	const getItem = (itemId) => listItems().find(({ id }) => id === itemId) ?? null;
	const listLaterItems = (item) => listItems().filter(({ sequence }) => sequence > item.sequence);

	/** An item that is queued again keeps its turn, unless it has to follow every other. */
	function chooseSequence(item, previousItem) {
		if (previousItem && !ITEM_TYPES[item.type].endsEditing) return previousItem.sequence;
		return (listItems().at(-1)?.sequence ?? 0) + 1;
	}

	function describeSubject(reportId) {
		const report = store.reports.getRecord(reportId);
		if (!report) return null;
		const { referenceNumber, address, sheet } = report;
		return { referenceNumber, address, plate: sheet?.plate ?? null };
	}

	async function removeItem(item) {
		await collection.removeRecords([item.storageId]);
		await mediaFiles.deleteUnusedFiles(item.files, listItems());
	}

	async function insertItem(item, replacedItem) {
		const id = createId();
		const newItem = {
			...resetItem(item),
			id,
			storageId: replacedItem?.storageId ?? id,
			sequence: chooseSequence(item, replacedItem),
			attempts: 0,
		};
		try {
			await collection.putRecords([newItem]);
			return newItem;
		} finally {
			const candidates = [...item.files, ...(replacedItem?.files ?? [])];
			await mediaFiles.deleteUnusedFiles(candidates, listItems());
		}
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

		/** Queues a failed item again. It keeps its id: an attempt before the refusal may have applied. */
		retryItem: (itemId) =>
			changeItem(itemId, (item) => {
				if (item.state !== "failed") return item;
				return updateItem(resetItem(item), { sequence: chooseSequence(item, item) });
			}),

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
				if (listLaterItems(item).some((laterItem) => isSupersededBy(item, laterItem))) {
					return removeItem(item);
				}
				const isConflict = error.code === "version_conflict" && error.currentRecord;
				const state = isConflict ? "conflict" : "failed";
				return updateItem(item, { state, lastError: describeError(error) });
			}),

		/** Rebases before the removal: after a kill, the replay returns `result` and this runs again. */
		acknowledgeItem: (itemId, result) =>
			changeItem(itemId, async (item) => {
				if (!ITEM_TYPES[item.type].isVersioned) return removeItem(item);
				const derivedItems = listLaterItems(item).filter(
					(other) => isSameRecord(other, item) && other.base?.version === item.base?.version,
				);
				const rebaseForm = () => drafts.rebase(getRecordKey(item), item.base, result);
				await collection.putRecords(derivedItems.map((other) => ({ ...other, base: result })));
				await rebaseForm();
				await removeItem(item);
				// A form that opened during the removal took the item's base.
				await rebaseForm();
			}),

		clear: () => runExclusive(collection.clearRecords),
	};
}
