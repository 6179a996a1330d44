import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { Card } from "../../../components/layout/Card";
import { ListRow } from "../../../components/layout/ListRow";
import { Row } from "../../../components/layout/Row";
import { getInviteState } from "../../../domain/users";
import { useResendInvite, useRevokeInvite } from "../../../hooks/admin/useInvites";
import { useIsOnline } from "../../../hooks/sync/useSyncStatus";
import { formatEmail } from "../../../messages/account";
import { formatDate, joinParts } from "../../../messages/format";
import { ROLE_OPTIONS } from "../../../messages/options";
import { INVITE_ERROR_MESSAGES, INVITE_STATE_OPTIONS } from "../../../messages/users";
import { spacing } from "../../../theme/metrics";
import { UserAvatar } from "./UserAvatar";

function RevokeSheet({ invite, onClose }) {
	const revoke = useRevokeInvite(invite.id);
	return (
		<ConfirmSheet
			title="Revoke this invite?"
			message={`The link sent to ${invite.email} will stop working.`}
			confirmLabel="Revoke invite"
			isDestructive
			isLoading={revoke.isRunning}
			error={revoke.error}
			errorMessages={INVITE_ERROR_MESSAGES}
			onConfirm={revoke.run}
			onClose={onClose}
		/>
	);
}

export function InviteCard({ invite }) {
	const isOnline = useIsOnline();
	const resend = useResendInvite(invite.id);
	const [isRevoking, setIsRevoking] = useState(false);
	const state = getInviteState(invite);
	const { advice, ...badgeProps } = INVITE_STATE_OPTIONS[state];
	const expiry = `${state === "expired" ? "Expired" : "Expires"} ${formatDate(invite.expiresAt)}`;

	return (
		<Card isFlush>
			<ListRow
				leading={<UserAvatar role={invite.role} />}
				title={formatEmail(invite.email)}
				subtitle={joinParts(ROLE_OPTIONS[invite.role].label, expiry)}
			/>
			{advice && (
				<AppText variant="secondary" tone={badgeProps.tone} style={styles.advice}>
					{advice}
				</AppText>
			)}
			<Divider bold />
			<Row isSpread wraps style={styles.footer}>
				<View style={styles.badge}>
					<Badge {...badgeProps} />
				</View>
				<Row gap="xs" wraps>
					<Button
						label="Resend"
						aria-label={`Resend to ${invite.email}`}
						variant="text"
						isCompact
						isDisabled={!isOnline}
						isLoading={resend.isRunning}
						onPress={() => resend.run()}
						style={styles.action}
					/>
					<Button
						label="Revoke"
						aria-label={`Revoke for ${invite.email}`}
						variant="destructiveText"
						isCompact
						isDisabled={!isOnline}
						onPress={() => setIsRevoking(true)}
						style={styles.action}
					/>
				</Row>
			</Row>
			{isRevoking && <RevokeSheet invite={invite} onClose={() => setIsRevoking(false)} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	advice: { paddingHorizontal: spacing.lg - 2, paddingBottom: spacing.md },
	footer: { rowGap: 0, paddingLeft: spacing.lg - 2, paddingRight: spacing.sm },
	badge: { paddingVertical: spacing.sm },
	action: { paddingHorizontal: spacing.sm },
});
