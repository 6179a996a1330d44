import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { findRefusedItem } from "../../domain/unsentWork";
import { applyFieldErrors } from "../../utils/forms";
import { useReportOutboxItems } from "../sync/useOutbox";
import { useRecordEditor } from "./useRecordEditor";

/**
 * A form on `useRecordEditor` that stores a draft on each edit and shows the server's field errors.
 * `createValues(record)` returns the form's values; `record` is null for a new one.
 * `refusal` is the error of this record's refused save, or null.
 */
export function useRecordForm(reference, { createValues, successMessage }) {
	const editor = useRecordEditor(reference, { successMessage });
	const { record, draftValues, saveDraft } = editor;
	const form = useForm({ defaultValues: draftValues ?? createValues(record) });
	const refusedItem = findRefusedItem(useReportOutboxItems(reference.reportId), reference);
	const refusal = refusedItem?.lastError ?? null;

	useEffect(
		() =>
			form.subscribe({
				formState: { values: true },
				// Only the user's edits have this type; a GPS fix alone starts no draft.
				callback: ({ type, values }) => type === "change" && saveDraft(values),
			}),
		[form, saveDraft],
	);

	useEffect(() => {
		applyFieldErrors(form, refusal);
	}, [form, refusal]);

	return { ...editor, form, refusal };
}
