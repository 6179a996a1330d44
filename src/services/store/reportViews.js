import { addDays } from "date-fns/addDays";

import { EMPTY_SHEET } from "../../domain/records";
import { isEvidenceEditable, isWithinRetention } from "../../domain/statuses";
import { upsertById } from "../../utils/objects";

const EVIDENCE_OVERLAYS = {
	sheet: (report, { payload }) => ({ sheet: { ...EMPTY_SHEET, ...report.sheet, ...payload } }),
	offence: (report, { payload, recordId }) => ({
		offences: upsertById(report.offences, { ...payload, id: recordId }),
	}),
	drawing: (report, { payload }) => ({ drawing: { ...report.drawing, ...payload } }),
	media: () => ({}),
	mediaRemoval: (report, { recordId }) => ({
		media: report.media.filter(({ id }) => id !== recordId),
	}),
};

const VISIT_OVERLAYS = {
	notice: (report, { payload }, area) => ({
		notice: {
			...payload,
			expiresAt: addDays(new Date(payload.placedAt), area?.noticePeriodDays ?? 0).toISOString(),
		},
		reinspection: null,
	}),
	reinspection: (report, { payload }) => ({ reinspection: payload }),
};

/** Evidence that can no longer be accepted stays out of the view: others act on the server's. */
function findOverlay(report, item) {
	if (item.type in VISIT_OVERLAYS) return item.state === "pending" && VISIT_OVERLAYS[item.type];
	return isEvidenceEditable(report) && EVIDENCE_OVERLAYS[item.type];
}

function applyItem(report, item, area) {
	const overlay = findOverlay(report, item);
	if (!overlay) return report;
	const media = item.files.reduce(
		(list, { id, kind, purpose, path, uploaded }) =>
			upsertById(list, { id, kind, purpose, reportId: report.id, localPath: path, uploaded }),
		report.media,
	);
	const reportWithMedia = { ...report, media };
	return { ...reportWithMedia, ...overlay(reportWithMedia, item, area) };
}

/** Server records with the user's queued edits applied. The status is always the server's. */
export function createReportViews({ store, outbox }) {
	const mergedViews = new WeakMap();
	let cachedList = null;

	function mergeReport(report) {
		const items = outbox.listReportItems(report.id);
		if (items.length === 0) return report;
		if (mergedViews.get(report)?.items !== items) {
			const view = items.reduce((merged, item) => applyItem(merged, item, store.getArea()), report);
			mergedViews.set(report, { items, view });
		}
		return mergedViews.get(report).view;
	}

	return {
		subscribe(listener) {
			const unsubscribers = [store.reports.subscribe(listener), outbox.subscribe(listener)];
			return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
		},

		/** Returns the same object until the report or one of its outbox items changes. */
		getReport(reportId) {
			const report = store.reports.getRecord(reportId);
			return report && mergeReport(report);
		},

		/** Omits old cases that are in the store only because archive search opened them. */
		listReports() {
			const records = store.reports.listRecords();
			const items = outbox.listItems();
			if (cachedList?.records !== records || cachedList.items !== items) {
				cachedList = { records, items, views: records.filter(isWithinRetention).map(mergeReport) };
			}
			return cachedList.views;
		},
	};
}
