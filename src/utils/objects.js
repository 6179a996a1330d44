export function pickFields(record, fieldNames) {
	return Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
}

/** Returns a Map from each result of `getKey` to its records, in their original order. */
export function groupRecords(records, getKey) {
	const groups = new Map();
	for (const record of records) {
		const key = getKey(record);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(record);
	}
	return groups;
}

export function hasSameElements(list, otherList) {
	return list.length === otherList.length && list.every((item, index) => item === otherList[index]);
}

/** Returns `records` with `record` in place of the one with the same id, or appended. */
export function upsertById(records, record) {
	return records.some(({ id }) => id === record.id)
		? records.map((existing) => (existing.id === record.id ? record : existing))
		: [...records, record];
}
