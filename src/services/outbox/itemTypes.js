import { upsertById } from "../../utils/objects";

/**
 * One user action that waits to reach the server.
 * @typedef {object} OutboxItem
 * @property {string} id Sent as the Idempotency-Key.
 * @property {string} storageId Inherited by a replacement, which so takes effect in one write.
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

function isRecordMissing({ code, currentRecord }) {
	return code === "not_found" || (code === "version_conflict" && !currentRecord);
}

function sendVersioned(saveRecord) {
	return async (api, item) => {
		try {
			return await saveRecord(api, item, { ...item.payload, version: item.base?.version ?? 0 });
		} catch (error) {
			if (!item.base || !isRecordMissing(error)) throw error;
			// A restored database lacks the edited record. Creating it overwrites nothing.
			return saveRecord(api, item, { ...item.payload, version: 0 });
		}
	};
}

function storeReport(store, item, report) {
	return store.updateReport(report);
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
 * `isVisit`: each item records a visit of its own, so a later one does not replace a pending one.
 */
export const ITEM_TYPES = {
	sheet: {
		isVersioned: true,
		send: sendVersioned((api, item, sheet) =>
			api.inspections.saveSheet(item.reportId, sheet, item.id),
		),
		storeResult: storeEmbeddedRecord((report, sheet) => ({ sheet })),
	},
	offence: {
		isVersioned: true,
		send: sendVersioned((api, item, offence) => {
			const { addOffence, updateOffence } = api.inspections;
			const saveOffence = offence.version === 0 ? addOffence : updateOffence;
			return saveOffence(item.reportId, { ...offence, id: item.recordId }, item.id);
		}),
		storeResult: storeEmbeddedRecord((report, offence) => ({
			offences: upsertById(report.offences, offence),
		})),
	},
	drawing: {
		isVersioned: true,
		send: sendVersioned((api, item, drawing) =>
			api.inspections.saveDrawing(item.reportId, drawing, item.id),
		),
		storeResult: storeEmbeddedRecord((report, drawing) => ({ drawing })),
	},
	// A photo or a video is complete once its file is uploaded.
	media: {},
	mediaRemoval: {
		send: (api, item) =>
			api.media.deleteMedia(item.recordId, item.id).catch((error) => {
				if (error.code !== "not_found") throw error;
				// The file is already gone, unless its whole report is hidden.
				return api.reports.getReport(item.reportId);
			}),
		storeResult: storeReport,
	},
	notice: {
		isVisit: true,
		send: (api, item) => api.inspections.placeNotice(item.reportId, item.payload, item.id),
		storeResult: storeReport,
	},
	reinspection: {
		isVisit: true,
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
