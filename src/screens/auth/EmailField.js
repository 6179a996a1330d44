import { FormField } from "../../components/forms/FormField";

const MAX_EMAIL_LENGTH = 254;

function validateEmail(value) {
	if (!value.trim()) return "Enter your email";
	return /^\S+@\S+$/.test(value.trim()) || "Enter an email like name@example.org";
}

export function EmailField(props) {
	return (
		<FormField
			name="email"
			label="Email"
			icon="mail-outline"
			rules={{ validate: validateEmail }}
			maxLength={MAX_EMAIL_LENGTH}
			inputMode="email"
			autoCapitalize="none"
			autoComplete="username"
			autoCorrect={false}
			{...props}
		/>
	);
}
