import { EmptyState } from "../../../components/feedback/EmptyState";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { useInvites } from "../../../hooks/admin/useInvites";
import { InviteButton } from "./InviteButton";
import { InviteCard } from "./InviteCard";

function renderInvites(invites) {
	if (invites.length > 0) {
		return invites.map((invite) => <InviteCard key={invite.id} invite={invite} />);
	}
	return (
		<EmptyState
			icon="mail-open-outline"
			title="No pending invites"
			message="An invite stays here until it is accepted."
		/>
	);
}

export function InvitesScreen() {
	const query = useInvites();
	return (
		<QueryScreen
			title="Invites"
			query={query}
			errorTitle="Couldn't load the invites"
			footer={query.data && <InviteButton />}
		>
			{renderInvites}
		</QueryScreen>
	);
}
