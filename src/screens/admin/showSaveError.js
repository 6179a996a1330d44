import { getErrorMessage } from "../../messages/errors";
import { applyFieldErrors } from "../../utils/forms";
import { showErrorToast } from "../../utils/toasts";

/** Shows a failed save under its field, or else in a toast. `messages` maps codes of both kinds. */
export function showSaveError(form, error, messages) {
	if (error && !applyFieldErrors(form, error, messages)) {
		showErrorToast(getErrorMessage(error, messages));
	}
}
