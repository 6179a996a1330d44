import { EmptyState } from "../../../components/feedback/EmptyState";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { Section } from "../../../components/layout/Section";
import { listOpenDeletionRequests } from "../../../domain/users";
import { useDeletionRequests } from "../../../hooks/admin/useDeletionRequests";
import { formatDate } from "../../../messages/format";
import { DeletionRequestCard } from "./DeletionRequestCard";

function RequestList({ requests }) {
	const openRequests = listOpenDeletionRequests(requests);
	const completedRequests = requests.filter(({ completedAt }) => completedAt);
	return (
		<>
			{openRequests.map((request) => (
				<DeletionRequestCard key={request.id} request={request} />
			))}
			{openRequests.length === 0 && (
				<EmptyState
					icon="shield-checkmark-outline"
					tone="success"
					title="No open requests"
					message="When someone asks in Settings for their account to be deleted, it appears here."
				/>
			)}
			{completedRequests.length > 0 && (
				<Section title="Completed">
					<ListCard>
						{completedRequests.map(({ id, requestedAt, completedAt }) => (
							<ListRow
								key={id}
								icon="checkmark-done"
								tone="success"
								title={`Deleted ${formatDate(completedAt)}`}
								subtitle={`Asked on ${formatDate(requestedAt)}`}
							/>
						))}
					</ListCard>
				</Section>
			)}
		</>
	);
}

export function DeletionRequestsScreen() {
	const query = useDeletionRequests();
	return (
		<QueryScreen title="Deletion requests" query={query} errorTitle="Couldn't load the requests">
			{(requests) => <RequestList requests={requests} />}
		</QueryScreen>
	);
}
