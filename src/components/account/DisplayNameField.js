import { requireText } from "../../utils/forms";
import { FormField } from "../forms/FormField";

export function DisplayNameField(props) {
	return (
		<FormField
			name="displayName"
			label="Your name"
			icon="person-outline"
			rules={requireText("Enter your name")}
			autoCapitalize="words"
			autoComplete="name"
			autoCorrect={false}
			{...props}
		/>
	);
}
