import { getFieldErrorMessage } from "../messages/errors";

/** A react-hook-form rule that also refuses a value of only spaces. */
export function requireText(message) {
	return { validate: (value) => Boolean(value?.trim()) || message };
}

/** Puts the server's field errors on the form's fields. Returns whether any field matched. */
export function applyFieldErrors(form, error, messages) {
	const fieldErrors = (error?.fieldErrors ?? []).filter(({ field }) => field in form.getValues());
	fieldErrors.forEach(({ field, code }, index) => {
		const message = getFieldErrorMessage(code, messages);
		form.setError(field, { message }, { shouldFocus: index === 0 });
	});
	return fieldErrors.length > 0;
}
