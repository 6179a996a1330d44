import isEqual from "fast-deep-equal";
import { useState } from "react";

import { MissingRecordScreen } from "../../components/layout/MissingRecordScreen";
import { ConflictChoice } from "../../components/sync/ConflictChoice";
import { buildChoicePayload, extractChoiceValues } from "../../domain/conflicts";
import { useOutboxItems } from "../../hooks/sync/useOutbox";
import { useResolveConflict } from "../../hooks/sync/useOutboxActions";
import { CHOICE_FIELDS } from "../../messages/conflicts";
import { joinParts } from "../../messages/format";
import { describeItem } from "../../messages/outbox";
import { DrawingConflict } from "./DrawingConflict";

function ItemConflict({ item, onResolved }) {
	const { type, base, payload, subject, lastError } = item;
	const { currentRecord } = lastError;
	const resolution = useResolveConflict(item.id);
	const sharedProps = {
		title: describeItem(item).label,
		subject: joinParts(subject?.referenceNumber, subject?.address),
		isSaving: resolution.isRunning,
	};

	async function resolveConflict(chosenPayload) {
		const { isSuccess } = await resolution.run(chosenPayload);
		if (isSuccess) onResolved();
	}

	if (type === "drawing") {
		return (
			<DrawingConflict
				{...sharedProps}
				mine={payload}
				theirs={currentRecord}
				onSave={(choice) => resolveConflict(choice === "mine" ? payload : null)}
			/>
		);
	}

	const theirs = extractChoiceValues(type, currentRecord);
	return (
		<ConflictChoice
			{...sharedProps}
			fields={CHOICE_FIELDS[type]}
			base={extractChoiceValues(type, base)}
			mine={extractChoiceValues(type, payload)}
			theirs={theirs}
			updatedAt={currentRecord.updatedAt}
			footnote={type === "sheet" ? "Photos from both are kept." : ""}
			onSave={(values) =>
				resolveConflict(isEqual(values, theirs) ? null : buildChoicePayload(values))
			}
		/>
	);
}

export function ConflictScreen({ navigation, route }) {
	const items = useOutboxItems();
	// Resolving replaces the item, while this screen still has to render as it closes.
	const [item] = useState(() => items.find(({ id }) => id === route.params.itemId));

	if (item?.state === "conflict") {
		return <ItemConflict item={item} onResolved={navigation.goBack} />;
	}
	return (
		<MissingRecordScreen
			screenTitle="Sync"
			icon="checkmark-done"
			tone="success"
			title="Nothing left to choose"
			message="This change has already been dealt with."
		/>
	);
}
