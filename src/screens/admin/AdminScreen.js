import { Callout } from "../../components/feedback/Callout";
import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { TabHeader } from "../../components/layout/TabHeader";
import { StatGrid, StatTile } from "../../components/StatTile";
import { getFeedHealth } from "../../domain/feed";
import { listOpenDeletionRequests } from "../../domain/users";
import { useDeletionRequests } from "../../hooks/admin/useDeletionRequests";
import { useFeed } from "../../hooks/admin/useFeed";
import { useInvites } from "../../hooks/admin/useInvites";
import { useUsers } from "../../hooks/admin/useUsers";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { useArea } from "../../hooks/useArea";
import { listAdminAlerts } from "../../messages/adminAlerts";
import { getErrorMessage } from "../../messages/errors";
import { FEED_HEALTH_OPTIONS, FEED_PROTOCOL_OPTIONS } from "../../messages/feed";
import { joinParts } from "../../messages/format";
import { AreaSection } from "./area/AreaSection";
import { VacantRoles } from "./users/VacantRoles";

const UNKNOWN_COUNT = "–";

function describeFeed(feed) {
	const protocolLabel = FEED_PROTOCOL_OPTIONS[feed.protocol]?.label;
	return joinParts(protocolLabel, FEED_HEALTH_OPTIONS[getFeedHealth(feed)].label);
}

function LoadFailure({ queries }) {
	const isOnline = useIsOnline();
	const failedQueries = queries.filter((query) => query.isError);
	if (!isOnline || failedQueries.length === 0) return null;
	return (
		<Callout
			tone="error"
			title="Some of this couldn't be loaded"
			message={getErrorMessage(failedQueries[0].error)}
			action={{
				label: "Retry",
				isLoading: failedQueries.some((query) => query.isFetching),
				onPress: () => failedQueries.forEach((query) => query.refetch()),
			}}
		/>
	);
}

export function AdminScreen({ navigation }) {
	const area = useArea();
	const queries = [useUsers(), useInvites(), useFeed(), useDeletionRequests()];
	const [users, invites, feed, deletionRequests] = queries.map((query) => query.data);
	const alerts = listAdminAlerts({ feed, invites, deletionRequests });
	const activeUserCount = users?.filter((user) => user.active).length;
	const inviteButton = (
		<IconButton
			icon="person-add-outline"
			label="New invite"
			color="accent"
			onPress={() => navigation.navigate("NewInvite")}
		/>
	);

	return (
		<Screen
			header={<TabHeader title="Admin" subtitle={area?.name} actions={inviteButton} />}
			offlineMessage="Offline. Admin changes need a connection."
		>
			<LoadFailure queries={queries} />
			{alerts.length > 0 && (
				<Section title="Needs attention">
					<ListCard>
						{alerts.map(({ routeName, ...rowProps }) => (
							<ListRow
								key={routeName}
								{...rowProps}
								onPress={() => navigation.navigate(routeName)}
							/>
						))}
					</ListCard>
				</Section>
			)}
			{users && invites && <VacantRoles users={users} invites={invites} />}
			<StatGrid>
				<StatTile
					icon="people"
					label={activeUserCount === 1 ? "Active user" : "Active users"}
					value={activeUserCount ?? UNKNOWN_COUNT}
					onPress={() => navigation.navigate("Users")}
				/>
				<StatTile
					icon="mail"
					tone="scheduled"
					label={invites?.length === 1 ? "Pending invite" : "Pending invites"}
					value={invites?.length ?? UNKNOWN_COUNT}
					onPress={() => navigation.navigate("Invites")}
				/>
			</StatGrid>
			<ListCard>
				<ListRow
					icon="megaphone-outline"
					tone={feed && FEED_HEALTH_OPTIONS[getFeedHealth(feed)].tone}
					title="Public feed"
					subtitle={feed ? describeFeed(feed) : "Reports from residents"}
					onPress={() => navigation.navigate("PublicFeed")}
				/>
				<ListRow
					icon="shield-outline"
					title="Deletion requests"
					subtitle={
						deletionRequests
							? `${listOpenDeletionRequests(deletionRequests).length || "None"} open`
							: "Accounts to erase"
					}
					onPress={() => navigation.navigate("DeletionRequests")}
				/>
			</ListCard>
			<AreaSection />
		</Screen>
	);
}
