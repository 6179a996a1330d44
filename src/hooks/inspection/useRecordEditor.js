import { useCallback, useRef, useState } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { openRecordForm } from "../../services/outbox/recordForm";
import { useAction } from "../useAction";

/**
 * Edits a sheet, an offence or a drawing offline. `reference` is `{type, reportId, recordId?}`, and
 * its report must be on the phone. `record` and `draftValues` are as they were when the form opened.
 * `draftStatus` is "none", "saved" or "failed". `save` is `saveRecord` as an action.
 */
export function useRecordEditor(reference, { successMessage } = {}) {
	const workspace = useWorkspace();
	const { drafts, outbox } = workspace;
	const [{ key, record, draftValues }] = useState(() => openRecordForm(workspace, reference));
	const [draftStatus, setDraftStatus] = useState(draftValues ? "saved" : "none");
	const isFinishedRef = useRef(false);

	const saveDraft = useCallback(
		(values) => {
			if (isFinishedRef.current) return;
			drafts.saveDraft(key, values).then(
				() => setDraftStatus("saved"),
				() => setDraftStatus("failed"),
			);
		},
		[drafts, key],
	);

	async function discardDraft() {
		isFinishedRef.current = true;
		// A draft that outlives its save holds the saved values, so it loses nothing.
		await drafts.discardDraft(key).catch(() => {});
	}

	async function saveRecord(payload, files) {
		await outbox.enqueue({ ...reference, payload, files });
		await discardDraft();
	}

	const save = useAction(saveRecord, { successMessage });

	return { record, draftValues, draftStatus, saveDraft, discardDraft, saveRecord, save };
}
