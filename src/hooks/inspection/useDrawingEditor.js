import isEqual from "fast-deep-equal";
import { useEffect, useRef, useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { createEditorState } from "../../domain/drawing";
import { getRecordKey } from "../../domain/records";
import { useAction } from "../useAction";
import { useRecordEditor } from "./useRecordEditor";

const IMAGE_SIZE = { width: 900, height: 1200 };

/** Existing strokes stay on the outline that they were drawn on, whatever the sheet says now. */
function getSavedValues(record, report) {
	const vehicleType = record?.vehicleType ?? report.sheet?.type ?? "car";
	return { vehicleType, strokes: record?.strokes ?? [] };
}

/**
 * Edits the report's drawing, keeping a draft of each change. `save.run(viewRef)` queues the
 * strokes with a PNG of that view.
 */
export function useDrawingEditor(report) {
	const { images, createId } = useAdapters();
	const { drafts } = useWorkspace();
	const reference = { type: "drawing", reportId: report.id };
	const recordKey = getRecordKey(reference);
	const { record, draftValues, draftStatus, saveDraft, saveRecord } = useRecordEditor(reference);
	const [savedValues] = useState(() => getSavedValues(record, report));
	const [state, setState] = useState(() => createEditorState(draftValues ?? savedValues));
	const initialStateRef = useRef(state);
	const { vehicleType, strokes } = state;

	useEffect(() => {
		if (state === initialStateRef.current) return;
		const values = { vehicleType: state.vehicleType, strokes: state.strokes };
		if (isEqual(values, savedValues)) {
			// A draft that cannot be removed only offers the undone stroke again.
			drafts.discardDraft(recordKey).catch(() => {});
		} else {
			saveDraft(values);
		}
	}, [drafts, recordKey, saveDraft, savedValues, state]);

	async function saveDrawing(viewRef) {
		const uri = await images.captureView(viewRef, IMAGE_SIZE);
		const id = createId();
		const file = { id, uri, kind: "drawing", purpose: "inspection", mimeType: "image/png" };
		await saveRecord({ vehicleType, strokes, imageId: id }, [file]);
	}

	const save = useAction(saveDrawing, { successMessage: "Drawing saved" });

	return {
		state,
		setState,
		canSave: strokes.length > 0 || record !== null,
		hasDraftFailed: draftStatus === "failed",
		save,
	};
}
