import { createEmitter } from "../../utils/observable";
import { throwStorageError } from "../errors";
import { getCollectionPrefix } from "./keys";

/**
 * One user's records of one kind, in memory and under one storage key each.
 * Memory changes only after storage has, so nothing looks saved that is not.
 * `idField` names the field that identifies a record in both.
 */
export function createCollection({ storage, userId, name, idField = "id" }) {
	const prefix = getCollectionPrefix(userId, name);
	const { subscribe, emit } = createEmitter();
	const recordsById = new Map();
	let cachedList = null;

	function publishChange() {
		cachedList = null;
		emit();
	}

	async function removeRecords(ids) {
		const storedIds = ids.filter((id) => recordsById.has(id));
		if (storedIds.length === 0) return;
		await storage.multiRemove(storedIds.map((id) => prefix + id)).catch(throwStorageError);
		storedIds.forEach((id) => recordsById.delete(id));
		publishChange();
	}

	return {
		subscribe,
		removeRecords,
		getRecord: (id) => recordsById.get(id) ?? null,
		/** Returns the same array until the collection changes. */
		listRecords: () => (cachedList ??= [...recordsById.values()]),
		clearRecords: () => removeRecords([...recordsById.keys()]),

		async loadRecords(allKeys) {
			const keys = allKeys.filter((key) => key.startsWith(prefix));
			for (const [, json] of keys.length > 0 ? await storage.multiGet(keys) : []) {
				// On iOS, a kill during a removal can leave a key without its value.
				const record = JSON.parse(json);
				if (record) recordsById.set(record[idField], record);
			}
			publishChange();
		},

		async putRecords(records) {
			if (records.length === 0) return;
			const entries = records.map((record) => [prefix + record[idField], JSON.stringify(record)]);
			await storage.multiSet(entries).catch(throwStorageError);
			records.forEach((record) => recordsById.set(record[idField], record));
			publishChange();
		},
	};
}
