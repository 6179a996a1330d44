import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "../../../components/Chip";
import { TextField } from "../../../components/forms/TextField";
import { Row } from "../../../components/layout/Row";
import { suggestMakes, suggestModels } from "../../../domain/vehicleSuggestions";
import { spacing } from "../../../theme/metrics";

function NameField({ controller, missingMessage, ...props }) {
	const { ref, value, onChange, onBlur } = controller.field;
	return (
		<TextField
			ref={ref}
			value={value}
			error={controller.fieldState.error?.message ?? missingMessage}
			onChangeText={onChange}
			onBlur={onBlur}
			autoCapitalize="words"
			autoCorrect={false}
			style={styles.field}
			{...props}
		/>
	);
}

/** Make and model, with one row of suggestions for the field in use or the first empty one. */
export function MakeModelFields({ form, missingMessages }) {
	const make = useController({ control: form.control, name: "make" });
	const model = useController({ control: form.control, name: "model" });
	const [activeName, setActiveName] = useState(null);
	const firstEmptyName = [make, model].find(({ field }) => !field.value)?.field.name;
	const suggestedName = activeName ?? firstEmptyName;
	const suggestionsByName = {
		make: suggestMakes(make.field.value),
		model: suggestModels(make.field.value, model.field.value),
	};
	const suggestions = suggestionsByName[suggestedName] ?? [];

	function selectSuggestion(text) {
		(suggestedName === "make" ? make : model).field.onChange(text);
		setActiveName(null);
		Keyboard.dismiss();
	}

	return (
		<View style={styles.container}>
			<Row gap="md" style={styles.fields}>
				<NameField
					controller={make}
					label="Make"
					missingMessage={missingMessages.make}
					returnKeyType="next"
					submitBehavior="submit"
					onFocus={() => setActiveName("make")}
					onSubmitEditing={() => form.setFocus("model")}
				/>
				<NameField
					controller={model}
					label="Model"
					missingMessage={missingMessages.model}
					returnKeyType="done"
					onFocus={() => setActiveName("model")}
				/>
			</Row>
			{suggestions.length > 0 && (
				<ScrollView
					key={suggestedName}
					horizontal
					keyboardShouldPersistTaps="handled"
					showsHorizontalScrollIndicator={false}
					style={styles.suggestions}
					contentContainerStyle={styles.chips}
				>
					{suggestions.map((text) => (
						<Chip key={text} role="button" label={text} onPress={() => selectSuggestion(text)} />
					))}
				</ScrollView>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.xs },
	fields: { alignItems: "flex-start" },
	field: { flex: 1 },
	suggestions: { marginHorizontal: -spacing.lg },
	chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
