import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { Card } from "../../../components/layout/Card";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { Row } from "../../../components/layout/Row";
import { Screen } from "../../../components/layout/Screen";
import { useSession } from "../../../context/SessionContext";
import { useUpdateUser, useUsers } from "../../../hooks/admin/useUsers";
import { formatEmail } from "../../../messages/account";
import { getErrorMessage } from "../../../messages/errors";
import { formatDate } from "../../../messages/format";
import { ROLE_OPTIONS } from "../../../messages/options";
import { USER_ERROR_MESSAGES } from "../../../messages/users";
import { AccessButton } from "./AccessButton";
import { UserAvatar } from "./UserAvatar";

function ProfileCard({ user }) {
	return (
		<Card>
			<Row gap="md">
				<UserAvatar role={user.role} isActive={user.active} size={56} />
				<View style={styles.identity}>
					<AppText variant="heading">{user.displayName}</AppText>
					<AppText variant="secondary" color="textSecondary">
						{formatEmail(user.email)}
					</AppText>
				</View>
			</Row>
			<Row isSpread wraps>
				{user.active ? (
					<Badge label="Active" icon="checkmark" tone="success" />
				) : (
					<Badge label="Deactivated" icon="ban" />
				)}
				<AppText variant="secondary" color="textSecondary">
					{`Joined ${formatDate(user.createdAt)}`}
				</AppText>
			</Row>
		</Card>
	);
}

function UserEditor({ user }) {
	const isCurrentUser = useSession().user.id === user.id;
	const [selectedRole, setSelectedRole] = useState(null);
	const update = useUpdateUser(user, { successMessage: "Role changed" });
	const role = selectedRole ?? user.role;
	const isRoleChanged = role !== user.role;

	async function saveRole() {
		const { isSuccess } = await update.run({ role });
		if (isSuccess) setSelectedRole(null);
	}

	const footer = (
		<>
			{isRoleChanged && update.error && (
				<Callout tone="error" message={getErrorMessage(update.error, USER_ERROR_MESSAGES)} />
			)}
			{isRoleChanged && isCurrentUser && !update.error && (
				<Callout tone="warning" message="You will lose the Admin tab as soon as you save." />
			)}
			<OnlineButton
				label="Save role"
				isDisabled={!isRoleChanged}
				isLoading={update.isRunning}
				onPress={saveRole}
			/>
		</>
	);

	return (
		<Screen title="User" offlineMessage="Offline" footer={footer}>
			<ProfileCard user={user} />
			<Card>
				<ChoiceList label="Role" options={ROLE_OPTIONS} value={role} onChange={setSelectedRole} />
			</Card>
			<AccessButton user={user} />
			<DiscardGuard isActive={isRoleChanged} />
		</Screen>
	);
}

export function UserDetailScreen({ navigation, route }) {
	const query = useUsers();
	const user = query.data?.find(({ id }) => id === route.params.userId);
	if (user) return <UserEditor user={user} />;
	return (
		<QueryScreen title="User" query={query} errorTitle="Couldn't load this user">
			{() => (
				<EmptyState icon="person-outline" tone="neutral" title="This account has been deleted">
					<Button label="Back to users" onPress={navigation.goBack} />
				</EmptyState>
			)}
		</QueryScreen>
	);
}

const styles = StyleSheet.create({
	identity: { flex: 1 },
});
