import { useForm } from "react-hook-form";

import { ACCOUNT_ERROR_MESSAGES, ACCOUNT_FIELD_ERROR_MESSAGES } from "../../messages/account";
import { getErrorMessage } from "../../messages/errors";
import { applyFieldErrors } from "../../utils/forms";

/**
 * A form whose `submit` runs `action` with its values. A server error is put on its field, or else
 * in `errorMessage`. `messages` maps error codes and field error codes to this form's wording.
 */
export function useAccountForm({ defaultValues, action, messages, onSuccess }) {
	const form = useForm({ defaultValues });

	async function submitValues(values) {
		const { isSuccess, error } = await action.run(values);
		if (isSuccess) onSuccess?.(values);
		if (!error) return;
		if (applyFieldErrors(form, error, { ...ACCOUNT_FIELD_ERROR_MESSAGES, ...messages })) return;
		const message = getErrorMessage(error, { ...ACCOUNT_ERROR_MESSAGES, ...messages });
		form.setError("root.server", { message });
	}

	return {
		control: form.control,
		getValues: form.getValues,
		setFocus: form.setFocus,
		isDirty: form.formState.isDirty,
		isRunning: action.isRunning,
		errorMessage: form.formState.errors.root?.server?.message,
		submit: form.handleSubmit(submitValues),
	};
}
