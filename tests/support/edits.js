import { randomUUID } from "node:crypto";

import { EDITABLE_FIELDS, EMPTY_SHEET } from "../../src/domain/records";
import { openRecordForm } from "../../src/services/outbox/recordForm";
import { pickFields } from "../../src/utils/objects";
import { nodeHost } from "./testDevice";

const SOURCES = {
	photo: { uri: nodeHost.photos[0].uri, mimeType: "image/jpeg" },
	video: { uri: nodeHost.video.uri, mimeType: "video/mp4" },
	drawing: { uri: nodeHost.photos[0].uri, mimeType: "image/jpeg" },
};

export const INITIAL_VALUES = {
	sheet: EMPTY_SHEET,
	offence: {
		type: "abandoned",
		motive: "Flat tyres",
		conditions: [],
		lat: 52,
		lng: -1,
		observedAt: "2026-01-05T09:00:00.000Z",
	},
	drawing: { vehicleType: "car", strokes: [], imageId: null },
};

export function createFile(kind, purpose = "inspection") {
	return { id: randomUUID(), kind, purpose, ...SOURCES[kind] };
}

export function createStroke(x) {
	return { color: "#FF0000", width: 10, points: [[x, 0.5]] };
}

/** A sheet, offence or drawing form without its UI: the steps of `useRecordEditor`. */
export function openForm(workspace, reference) {
	const { type } = reference;
	const { key, record, draftValues } = openRecordForm(workspace, reference);
	let values = draftValues ?? pickFields(record ?? INITIAL_VALUES[type], EDITABLE_FIELDS[type]);

	return {
		key,
		reference,
		getValues: () => values,
		edit(changes) {
			values = { ...values, ...changes };
			return workspace.drafts.saveDraft(key, values);
		},
		async save(changes) {
			const files = type === "drawing" ? [createFile("drawing")] : [];
			const payload = { ...values, ...changes, ...(files[0] && { imageId: files[0].id }) };
			const item = await workspace.outbox.enqueue({ ...reference, payload, files });
			await workspace.drafts.discardDraft(key);
			return item;
		},
	};
}

export function saveSheet(workspace, report, changes) {
	return openForm(workspace, { type: "sheet", reportId: report.id }).save(changes);
}

export function saveOffence(workspace, report, { id = randomUUID(), ...changes } = {}) {
	return openForm(workspace, { type: "offence", reportId: report.id, recordId: id }).save(changes);
}

export function saveDrawing(workspace, report, strokes) {
	return openForm(workspace, { type: "drawing", reportId: report.id }).save({ strokes });
}

export function addMedia({ outbox }, report, kind = "photo") {
	const file = createFile(kind);
	return outbox.enqueue({ type: "media", reportId: report.id, recordId: file.id, files: [file] });
}

export function removeMedia({ outbox }, report, mediaId) {
	return outbox.enqueue({ type: "mediaRemoval", reportId: report.id, recordId: mediaId });
}
