import { EMAIL_FORMAT_MESSAGE } from "../../messages/account";
import { FormField } from "../forms/FormField";

const MAX_EMAIL_LENGTH = 254;

function validateFormat(text) {
	return /^\S+@\S+$/.test(text.trim()) || EMAIL_FORMAT_MESSAGE;
}

/** `validators` are further react-hook-form validate functions, by name. */
export function EmailField({ validators, ...props }) {
	return (
		<FormField
			name="email"
			label="Email"
			icon="mail-outline"
			rules={{ validate: { validateFormat, ...validators } }}
			maxLength={MAX_EMAIL_LENGTH}
			inputMode="email"
			autoCapitalize="none"
			autoComplete="username"
			autoCorrect={false}
			{...props}
		/>
	);
}
