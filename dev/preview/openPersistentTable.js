import { createMemoryTable } from "../fakes/device/createMemoryTable";

const STORE_NAME = "rows";

function waitForRequest(request) {
	return new Promise((resolve, reject) => {
		request.onsuccess = () => resolve(request.result);
		request.onerror = () => reject(request.error);
	});
}

/** A memory table that is loaded from IndexedDB and writes through to it. */
export async function openPersistentTable(databaseName) {
	const openRequest = indexedDB.open(databaseName);
	openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
	const database = await waitForRequest(openRequest);
	const rows = await waitForRequest(
		database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
	);
	const table = createMemoryTable(rows);

	function commit(applyChanges) {
		return new Promise((resolve, reject) => {
			const transaction = database.transaction(STORE_NAME, "readwrite");
			applyChanges(transaction.objectStore(STORE_NAME));
			transaction.oncomplete = resolve;
			transaction.onabort = () => reject(transaction.error);
		});
	}

	return {
		...table,
		async write(entries) {
			table.write(entries);
			await commit((store) => entries.forEach((entry) => store.put(entry, entry[0])));
		},
		async remove(keys) {
			table.remove(keys);
			await commit((store) => keys.forEach((key) => store.delete(key)));
		},
	};
}
