import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Section } from "../../components/layout/Section";

/** What completing a deletion request removes and keeps. */
export function DeletionScope() {
	return (
		<>
			<Section title="What is removed">
				<ListCard>
					<ListRow
						icon="person-remove-outline"
						tone="error"
						title="Your name, email and password"
						subtitle="With the invites and emails addressed to you"
					/>
					<ListRow
						icon="lock-closed-outline"
						tone="error"
						title="Your access"
						subtitle="You're signed out on every phone"
					/>
				</ListCard>
			</Section>
			<Section title="What is kept">
				<ListCard>
					<ListRow
						icon="folder-open-outline"
						tone="neutral"
						title="Case records"
						subtitle="Reports, photos, decisions and notes, as they were written"
					/>
					<ListRow
						icon="time-outline"
						tone="neutral"
						title="Case histories"
						subtitle="They show your role, not your name"
					/>
				</ListCard>
			</Section>
		</>
	);
}
