import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getDefaultChoice, isFieldDifferent } from "../../domain/conflicts";
import { describeConflict, describeMatchingFields } from "../../messages/conflicts";
import { spacing } from "../../theme/metrics";
import { Button } from "../Button";
import { Section } from "../layout/Section";
import { ConflictLayout } from "./ConflictLayout";
import { VersionCard } from "./VersionCard";

const MAX_SIDE_BY_SIDE_LENGTH = 32;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

function FieldChoice({ field, versions, choice, onChoose }) {
	const { fontScale } = useWindowDimensions();
	const cards = ["mine", "theirs"].map((side) => ({
		side,
		text: field.format(versions[side][field.name]),
	}));
	const isStacked =
		fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ||
		cards.some(({ text }) => text?.length > MAX_SIDE_BY_SIDE_LENGTH);

	return (
		<Section title={field.label}>
			<View
				role="radiogroup"
				aria-label={field.label}
				style={[styles.cards, !isStacked && styles.sideBySide]}
			>
				{cards.map(({ side, text }) => (
					<VersionCard
						key={side}
						subject={field.label}
						side={side}
						text={text}
						isSelected={side === choice}
						onPress={() => onChoose(side)}
						style={!isStacked && styles.column}
					/>
				))}
			</View>
		</Section>
	);
}

/**
 * A whole screen on which the user chooses between two versions of a record, field by field.
 * Each field is `{name, label, format(value)}`; `onSave` receives a value for every one of them.
 * `base` is the version on which the user's edit began, or null.
 */
export function ConflictChoice({
	fields,
	base,
	mine,
	theirs,
	updatedAt = theirs.updatedAt,
	footnote = "",
	isSaving,
	onSave,
	...layoutProps
}) {
	const [choices, setChoices] = useState({});
	const versions = { base, mine, theirs };
	const differingFields = fields.filter(({ name }) => isFieldDifferent(name, versions));
	const hasDifferences = differingFields.length > 0;
	const matchText = describeMatchingFields(fields.length - differingFields.length);
	const getChoice = (name) => choices[name] ?? getDefaultChoice(name, versions);

	function saveChoices() {
		onSave(Object.fromEntries(fields.map(({ name }) => [name, versions[getChoice(name)][name]])));
	}

	return (
		<ConflictLayout
			message={describeConflict(updatedAt, hasDifferences)}
			footnote={hasDifferences && `${matchText} ${footnote}`.trim()}
			footer={
				<Button
					label={hasDifferences ? "Save these choices" : "Done"}
					isLoading={isSaving}
					onPress={saveChoices}
				/>
			}
			{...layoutProps}
		>
			{differingFields.map((field) => (
				<FieldChoice
					key={field.name}
					field={field}
					versions={versions}
					choice={getChoice(field.name)}
					onChoose={(side) => setChoices({ ...choices, [field.name]: side })}
				/>
			))}
		</ConflictLayout>
	);
}

const styles = StyleSheet.create({
	cards: { gap: spacing.sm },
	sideBySide: { flexDirection: "row" },
	column: { flex: 1 },
});
