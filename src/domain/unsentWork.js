import { getRecordKey, parseRecordKey } from "./records";

function parseDraft({ id, values }) {
	return { id, ...parseRecordKey(id), payload: values, files: [] };
}

/** A stopped item was refused or is in conflict, and waits for the user. */
export function isItemStopped(item) {
	return item.state !== "pending";
}

/** Returns the refused outbox item of the record that `reference` names, or null. */
export function findRefusedItem(items, reference) {
	const key = getRecordKey(reference);
	return items.find((item) => item.state === "failed" && getRecordKey(item) === key) ?? null;
}

/** Returns `{type, reportId, recordId}` for each form of the report that has unsaved changes. */
export function listReportDrafts(storedDrafts, reportId) {
	return storedDrafts
		.map(({ id }) => parseRecordKey(id))
		.filter((draft) => draft.reportId === reportId);
}

function hasStoppedItem(group) {
	return group.items.some(isItemStopped);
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
