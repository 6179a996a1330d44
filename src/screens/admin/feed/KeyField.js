import { useWatch } from "react-hook-form";

import { Button } from "../../../components/Button";
import { FormField } from "../../../components/forms/FormField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { useAdapters } from "../../../context/ServicesContext";
import { useCopyText } from "../../../hooks/useCopyText";

function getPlaceholder(value, isStored) {
	if (!isStored) return undefined;
	return value === null ? "Will be removed" : "Saved. Type to replace";
}

/** A write-only key. Its value is "" to keep the stored key and null to remove it. */
export function KeyField({ form, name, isStored, isOptional, canGenerate, ...fieldProps }) {
	const { createId } = useAdapters();
	const copy = useCopyText("Key copied");
	const value = useWatch({ control: form.control, name });
	const setKey = (key) => form.setValue(name, key, { shouldDirty: true, shouldValidate: true });

	// The server never returns a key, so one that is saved without a copy is unusable.
	function generateKey() {
		const key = createId().replaceAll("-", "");
		setKey(key);
		copy.run(key);
	}

	return (
		<>
			<FormField
				control={form.control}
				name={name}
				icon="key-outline"
				placeholder={getPlaceholder(value, isStored)}
				isSecret
				autoComplete="off"
				{...fieldProps}
			/>
			{canGenerate && (
				<ButtonRow>
					<Button
						label="Generate"
						icon="sparkles-outline"
						variant="secondary"
						isCompact
						onPress={generateKey}
					/>
					<Button
						label="Copy key"
						icon="copy-outline"
						variant="secondary"
						isCompact
						isDisabled={!value}
						onPress={() => copy.run(value.trim())}
					/>
				</ButtonRow>
			)}
			{isStored && isOptional && !value && (
				<Button
					label={value === null ? "Keep the saved key" : "Remove the saved key"}
					variant="text"
					isCompact
					onPress={() => setKey(value === null ? "" : null)}
				/>
			)}
		</>
	);
}
