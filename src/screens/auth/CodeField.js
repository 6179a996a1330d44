import { useEffect } from "react";
import { useController } from "react-hook-form";

import { IconButton } from "../../components/IconButton";
import { TextField } from "../../components/forms/TextField";
import { useAdapters } from "../../context/ServicesContext";
import { extractCode } from "../../domain/account";
import { MAX_TEXT_LENGTH } from "../../domain/records";
import { requireText } from "../../utils/forms";
import { showErrorToast } from "../../utils/toasts";

/** An invite or reset code. A pasted link becomes its code, and a new `linkCode` replaces it. */
export function CodeField({ control, name, linkCode, ...props }) {
	const { clipboard } = useAdapters();
	const rules = requireText("Enter the code from the email");
	const { field, fieldState } = useController({ control, name, rules });
	const { ref, value, onChange, onBlur } = field;

	useEffect(() => {
		if (linkCode) onChange(linkCode);
	}, [linkCode, onChange]);

	async function pasteCode() {
		const text = await clipboard.getText().catch(() => "");
		if (text) onChange(extractCode(text));
		else showErrorToast("Copy the code or the link from the email first.");
	}

	return (
		<TextField
			ref={ref}
			value={value}
			error={fieldState.error?.message}
			icon="ticket-outline"
			placeholder="Code or link"
			maxLength={MAX_TEXT_LENGTH}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			returnKeyType="next"
			submitBehavior="submit"
			trailing={
				<IconButton icon="clipboard-outline" label="Paste" color="accent" onPress={pasteCode} />
			}
			onChangeText={(text) => onChange(extractCode(text))}
			onBlur={onBlur}
			{...props}
		/>
	);
}
