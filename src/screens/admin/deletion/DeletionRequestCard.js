import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { isDeletionDueSoon } from "../../../domain/users";
import { useCompleteDeletionRequest } from "../../../hooks/admin/useDeletionRequests";
import { formatEmail } from "../../../messages/account";
import { formatDate } from "../../../messages/format";
import { describeRemainingDays, USER_ERROR_MESSAGES } from "../../../messages/users";

function CompletionSheet({ request, onClose }) {
	const completion = useCompleteDeletionRequest(request.id);
	return (
		<ConfirmSheet
			title={`Delete ${request.userDisplayName}'s account?`}
			message="Their name, email and sign-in are erased. The cases they worked on are kept, without their name. This can't be undone."
			confirmLabel="Delete account"
			isDestructive
			isLoading={completion.isRunning}
			error={completion.error}
			errorMessages={USER_ERROR_MESSAGES}
			onConfirm={completion.run}
			onClose={onClose}
		/>
	);
}

export function DeletionRequestCard({ request }) {
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<Card>
			<View>
				<Row isSpread wraps>
					<AppText variant="subheading" style={styles.name}>
						{request.userDisplayName}
					</AppText>
					<Badge
						label={describeRemainingDays(request)}
						icon="time-outline"
						tone={isDeletionDueSoon(request) ? "error" : "warning"}
					/>
				</Row>
				<AppText variant="secondary" color="textSecondary">
					{formatEmail(request.userEmail)}
				</AppText>
			</View>
			<AppText>
				{`Asked on ${formatDate(request.requestedAt)}. Deleted automatically on ${formatDate(request.dueAt)}.`}
			</AppText>
			<OnlineButton
				label="Delete now"
				aria-label={`Delete now: ${request.userDisplayName}`}
				icon="trash-outline"
				variant="secondary"
				offlineReason="This needs a connection."
				isCompact
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && <CompletionSheet request={request} onClose={() => setIsConfirming(false)} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	name: { flexShrink: 1 },
});
