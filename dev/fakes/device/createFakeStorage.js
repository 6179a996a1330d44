export function createFakeStorage(table, settings) {
	const read = (key) => table.get(key) ?? null;

	async function multiSet(entries) {
		for (const [key, value] of entries) {
			if (typeof value !== "string") {
				throw new TypeError(`value of ${key} must be a string; got ${typeof value}`);
			}
			settings.assertWritable(key);
		}
		await table.write(entries);
	}

	return {
		getItem: async (key) => read(key),
		setItem: (key, value) => multiSet([[key, value]]),
		removeItem: (key) => table.remove([key]),
		getAllKeys: async () => table.getKeys(),
		multiGet: async (keys) => keys.map((key) => [key, read(key)]),
		multiSet,
		multiRemove: (keys) => table.remove(keys),
	};
}

export function createFakeSecureStore(table) {
	return {
		getItem: async (key) => table.get(key) ?? null,
		async setItem(key, value) {
			if (!/^[\w.-]+$/.test(key) || typeof value !== "string") {
				throw new TypeError(`key ${key} must match [A-Za-z0-9._-]+ and its value be a string`);
			}
			await table.write([[key, value]]);
		},
		removeItem: (key) => table.remove([key]),
	};
}
