import { useState } from "react";

import { isEvidenceEditable } from "../../domain/statuses";
import { useAvailableActions } from "../reports/useAvailableActions";

/**
 * Whether a sheet, offence or drawing form can save. A record that `isRefused` stays editable
 * although a submission is queued, because that submission waits for it.
 */
export function useCanEditRecord(report, isRefused) {
	const { edit } = useAvailableActions(report);
	// Saving clears the refusal before the form has closed.
	const [wasRefusedOnOpen] = useState(isRefused);
	return edit || ((isRefused || wasRefusedOnOpen) && isEvidenceEditable(report));
}
