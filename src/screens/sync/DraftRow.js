import { useNavigation } from "@react-navigation/native";

import { Row } from "../../components/layout/Row";
import { DiscardButton } from "../../components/sync/DiscardButton";
import { findEditRoute } from "../../components/sync/editRoutes";
import { ItemButton } from "../../components/sync/ItemButton";
import { useDiscardDraft } from "../../hooks/sync/useSyncQueue";
import { describeDiscard, describeItem } from "../../messages/outbox";
import { EntryRow } from "./EntryRow";

const DRAFT_STATUS = { label: "Draft, not saved yet", tone: "neutral" };

export function DraftRow({ draft, report }) {
	const navigation = useNavigation();
	const discard = useDiscardDraft();
	const editRoute = findEditRoute(draft, report);
	const subject = `${describeItem(draft).label} draft`;

	const actions = (
		<Row wraps>
			{editRoute && (
				<ItemButton
					label="Continue"
					subject={subject}
					onPress={() => navigation.navigate(editRoute.name, editRoute.params)}
				/>
			)}
			<DiscardButton
				id={draft.id}
				subject={subject}
				title="Discard this draft?"
				message={describeDiscard(draft, report)}
				discard={discard}
			/>
		</Row>
	);
	return <EntryRow entry={draft} status={DRAFT_STATUS} actions={actions} />;
}
