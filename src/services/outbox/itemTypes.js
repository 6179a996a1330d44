import { upsertById } from "../../utils/objects";

/**
 * One user action that waits to reach the server.
 * @typedef {object} OutboxItem
 * @property {string} id Sent as the Idempotency-Key.
 * @property {number} sequence Send order.
 * @property {keyof typeof ITEM_TYPES} type
 * @property {string} [reportId]
 * @property {string} [operationId]
 * @property {string} [recordId] The offence or media that the item is about.
 * @property {object} payload
 * @property {object | null} base The server copy on which a versioned edit began.
 * @property {{id, path, kind, purpose, mimeType, uploaded}[]} files Uploaded before the payload.
 * @property {{referenceNumber, address, plate} | null} subject Names the report if it leaves the phone.
 * @property {"pending" | "failed" | "conflict"} state
 * @property {number} attempts
 * @property {{code, detail, fieldErrors, currentRecord} | null} lastError
 * @property {string} createdAt
 */

function addVersion({ payload, base }) {
	return { ...payload, version: base?.version ?? 0 };
}

function storeReport(store, item, report) {
	return store.putReport(report);
}

function storeEmbeddedRecord(getChanges) {
	return (store, item, { reportVersion, ...record }) =>
		store.patchReport(item.reportId, reportVersion, (report) => getChanges(report, record));
}

export const storeUploadedMedia = storeEmbeddedRecord((report, media) => ({
	media: upsertById(report.media, media),
}));

/**
 * `isVersioned`: the payload is a whole record, saved with the version of the item's base.
 * `endsEditing`: the item waits for every earlier item of its report, whatever their state.
 */
export const ITEM_TYPES = {
	sheet: {
		isVersioned: true,
		send: (api, item) => api.inspections.saveSheet(item.reportId, addVersion(item), item.id),
		storeResult: storeEmbeddedRecord((report, sheet) => ({ sheet })),
	},
	offence: {
		isVersioned: true,
		send(api, item) {
			const saveOffence = item.base ? api.inspections.updateOffence : api.inspections.addOffence;
			return saveOffence(item.reportId, { ...addVersion(item), id: item.recordId }, item.id);
		},
		storeResult: storeEmbeddedRecord((report, offence) => ({
			offences: upsertById(report.offences, offence),
		})),
	},
	drawing: {
		isVersioned: true,
		send: (api, item) => api.inspections.saveDrawing(item.reportId, addVersion(item), item.id),
		storeResult: storeEmbeddedRecord((report, drawing) => ({ drawing })),
	},
	// A photo or a video is complete once its file is uploaded.
	media: {},
	mediaRemoval: {
		send: (api, item) => api.media.deleteMedia(item.recordId, item.id),
		storeResult: storeReport,
	},
	notice: {
		send: (api, item) => api.inspections.placeNotice(item.reportId, item.payload, item.id),
		storeResult: storeReport,
	},
	reinspection: {
		send: (api, item) => api.inspections.recordReinspection(item.reportId, item.payload, item.id),
		storeResult: storeReport,
	},
	submit: {
		endsEditing: true,
		send: (api, item) => api.inspections.submitReport(item.reportId, item.id),
		storeResult: storeReport,
	},
	close: {
		endsEditing: true,
		send: (api, item) => api.reports.closeReport(item.reportId, item.payload, item.id),
		storeResult: storeReport,
	},
	duplicate: {
		endsEditing: true,
		send: (api, item) => api.reports.closeDuplicate(item.reportId, item.payload, item.id),
		storeResult: storeReport,
	},
	start: {
		send: (api, item) => api.operations.startOperation(item.operationId, item.id),
		storeResult: (store, item, operation) => store.putOperation(operation),
	},
	outcome: {
		send: (api, { id, reportId, operationId, payload }) =>
			api.operations.recordOutcome(reportId, { ...payload, operationId }, id),
		storeResult: storeReport,
	},
};
