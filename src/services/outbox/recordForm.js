import { findEmbeddedRecord, getRecordKey } from "../../domain/records";

/**
 * Fixes the base of the edit that begins now, and returns the values that its form starts with.
 * `reference` is `{type, reportId, recordId?}`, and its report must be in the store.
 */
export function openRecordForm({ store, outbox, drafts, reportViews }, reference) {
	const key = getRecordKey(reference);
	const queuedItem = outbox
		.listReportItems(reference.reportId)
		.filter((item) => getRecordKey(item) === key)
		.pop();
	const serverRecord = findEmbeddedRecord(store.reports.getRecord(reference.reportId), reference);
	drafts.openForm(key, queuedItem ? queuedItem.base : serverRecord);
	return {
		key,
		record: findEmbeddedRecord(reportViews.getReport(reference.reportId), reference),
		draftValues: drafts.getDraft(key)?.values ?? null,
	};
}
