/** A key-value table with synchronous reads. The preview has a persistent one with this interface. */
export function createMemoryTable(initialEntries = []) {
	const rows = new Map(initialEntries);
	return {
		get: (key) => rows.get(key),
		getKeys: () => [...rows.keys()],
		async write(entries) {
			entries.forEach(([key, value]) => rows.set(key, value));
		},
		async remove(keys) {
			keys.forEach((key) => rows.delete(key));
		},
	};
}
