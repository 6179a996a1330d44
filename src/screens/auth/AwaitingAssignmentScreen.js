import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AccountSection } from "../../components/account/AccountSection";
import { Intro } from "../../components/account/Intro";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/layout/Card";
import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Screen } from "../../components/layout/Screen";
import { useSession } from "../../context/SessionContext";
import { useAssignmentCheck } from "../../hooks/account/useAssignmentCheck";
import { useOwnDeletionRequest } from "../../hooks/account/useOwnDeletionRequest";
import { formatEmail } from "../../messages/account";
import { getErrorMessage } from "../../messages/errors";
import { formatTime, joinLines } from "../../messages/format";

function describeCheck({ isChecking, error, checkedAt }) {
	if (error) return getErrorMessage(error);
	return isChecking || !checkedAt ? "Checking…" : `No area yet, as of ${formatTime(checkedAt)}`;
}

function CheckRow({ check }) {
	return (
		<ListCard>
			<ListRow
				icon={check.error ? "cloud-offline-outline" : "refresh"}
				tone={check.error ? "warning" : "accent"}
				title="Check again"
				subtitle={describeCheck(check)}
				hasChevron={false}
				onPress={check.checkNow}
			/>
		</ListCard>
	);
}

export function AwaitingAssignmentScreen({ navigation }) {
	const { user } = useSession();
	const { top } = useSafeAreaInsets();
	const check = useAssignmentCheck();
	const { data: deletionRequest } = useOwnDeletionRequest();
	const canCreateArea = user.role === "admin" && !deletionRequest;

	return (
		<Screen header={<View style={{ height: top }} />}>
			<Card>
				<Intro
					icon={canCreateArea ? "map-outline" : "hourglass-outline"}
					title="Awaiting assignment"
					message={
						canCreateArea
							? "You're an administrator without an area. Create yours, then invite your team."
							: "You don't belong to an area yet. Ask its administrator to send you an invite."
					}
				/>
				{canCreateArea && (
					<Button
						label="Create your area"
						icon="add"
						onPress={() => navigation.navigate("CreateArea")}
					/>
				)}
				<Button
					label="Enter an invite code"
					icon="ticket-outline"
					variant={canCreateArea ? "secondary" : "primary"}
					onPress={() => navigation.navigate("AcceptInvite")}
				/>
				<AppText variant="secondary" color="textSecondary" isCentered>
					{joinLines("Signed in as", formatEmail(user.email))}
				</AppText>
			</Card>
			{!canCreateArea && <CheckRow check={check} />}
			<AccountSection />
		</Screen>
	);
}
