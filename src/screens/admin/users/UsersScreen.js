import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { SearchField } from "../../../components/forms/SearchField";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { Section } from "../../../components/layout/Section";
import { useSession } from "../../../context/SessionContext";
import { searchUsers } from "../../../domain/users";
import { useInvites } from "../../../hooks/admin/useInvites";
import { useUsers } from "../../../hooks/admin/useUsers";
import { formatEmail } from "../../../messages/account";
import { formatCount, joinLines, joinParts } from "../../../messages/format";
import { ROLE_OPTIONS } from "../../../messages/options";
import { InviteButton } from "./InviteButton";
import { UserAvatar } from "./UserAvatar";

function UserSection({ title, users }) {
	const navigation = useNavigation();
	const currentUserId = useSession().user.id;
	if (users.length === 0) return null;
	return (
		<Section title={joinParts(title, users.length)}>
			<ListCard>
				{users.map(({ id, displayName, email, role, active }) => (
					<ListRow
						key={id}
						leading={<UserAvatar role={role} isActive={active} />}
						title={id === currentUserId ? `${displayName} (you)` : displayName}
						subtitle={joinLines(ROLE_OPTIONS[role].label, formatEmail(email))}
						onPress={() => navigation.navigate("UserDetail", { userId: id })}
					/>
				))}
			</ListCard>
		</Section>
	);
}

function PendingInvites() {
	const navigation = useNavigation();
	const { data: invites = [] } = useInvites();
	if (invites.length === 0) return null;
	return (
		<ListCard>
			<ListRow
				icon="mail-outline"
				tone="scheduled"
				title={formatCount(invites.length, "pending invite")}
				onPress={() => navigation.navigate("Invites")}
			/>
		</ListCard>
	);
}

function UserList({ users }) {
	const [searchText, setSearchText] = useState("");
	const matches = searchUsers(users, searchText);
	return (
		<>
			<SearchField placeholder="Name or email" value={searchText} onChangeText={setSearchText} />
			{!searchText && <PendingInvites />}
			<UserSection title="Active" users={matches.filter((user) => user.active)} />
			<UserSection title="Deactivated" users={matches.filter((user) => !user.active)} />
			{matches.length === 0 && (
				<EmptyState
					icon="search"
					tone="neutral"
					title="No one found"
					message="Check the spelling, or invite them."
				>
					<Button label="Show everyone" variant="secondary" onPress={() => setSearchText("")} />
				</EmptyState>
			)}
		</>
	);
}

export function UsersScreen() {
	const query = useUsers();
	return (
		<QueryScreen
			title="Users"
			query={query}
			errorTitle="Couldn't load the users"
			footer={query.data && <InviteButton />}
		>
			{(users) => <UserList users={users} />}
		</QueryScreen>
	);
}
