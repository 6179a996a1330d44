import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../../domain/account";
import { PASSWORD_LENGTH_MESSAGE } from "../../messages/account";
import { FormField } from "../forms/FormField";

const CURRENT_PASSWORD_PROPS = {
	autoComplete: "current-password",
	rules: { required: "Enter your password" },
};

const NEW_PASSWORD_PROPS = {
	autoComplete: "new-password",
	hint: `${PASSWORD_LENGTH_MESSAGE}. A few words together work well.`,
	rules: {
		// The server counts code points, and `length` counts UTF-16 units.
		validate: (value) => [...value].length >= MIN_PASSWORD_LENGTH || PASSWORD_LENGTH_MESSAGE,
	},
};

/** `isNew` is for a password that the user is choosing. */
export function PasswordField({ isNew, ...props }) {
	return (
		<FormField
			isSecret
			icon="lock-closed-outline"
			maxLength={MAX_PASSWORD_LENGTH}
			returnKeyType="go"
			{...(isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
			{...props}
		/>
	);
}
