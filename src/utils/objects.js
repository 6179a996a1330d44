export function pickFields(record, fieldNames) {
	return Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
}

/** Returns `records` with `record` in place of the one with the same id, or appended. */
export function upsertById(records, record) {
	return records.some(({ id }) => id === record.id)
		? records.map((existing) => (existing.id === record.id ? record : existing))
		: [...records, record];
}
