function parseDraft({ id, values }) {
	const [type, reportId, recordId] = id.split(":");
	return { id, type, reportId, recordId, payload: values, files: [] };
}

function hasStoppedItem(group) {
	return group.items.some(({ state }) => state !== "pending");
}

/**
 * Groups outbox items and drafts by report, or by operation for an item without a report. Groups
 * with a stopped item come first. A draft gets an item's `type`, `reportId`, `payload` and `files`.
 */
export function groupUnsentWork(items, storedDrafts) {
	const groupsById = new Map();

	function getGroup({ reportId, operationId, subject }) {
		const id = reportId ?? operationId;
		if (!groupsById.has(id)) {
			groupsById.set(id, { id, reportId, operationId, subject, items: [], drafts: [] });
		}
		return groupsById.get(id);
	}

	items.forEach((item) => getGroup(item).items.push(item));
	storedDrafts.map(parseDraft).forEach((draft) => getGroup(draft).drafts.push(draft));

	const groups = [...groupsById.values()];
	return [...groups.filter(hasStoppedItem), ...groups.filter((group) => !hasStoppedItem(group))];
}
