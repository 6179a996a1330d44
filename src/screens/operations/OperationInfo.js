import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Callout } from "../../components/feedback/Callout";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { useSyncStatus } from "../../hooks/sync/useSyncStatus";
import { formatCount, joinParts } from "../../messages/format";
import { formatLastSync } from "../../messages/operations";
import { identifyVehicle } from "../../messages/vehicle";
import { spacing } from "../../theme/metrics";

function InfoItem({ icon, text, color = "textSecondary" }) {
	return (
		<Row gap="xs" style={styles.item}>
			<Icon name={icon} size={16} color={color} />
			<AppText variant="secondaryStrong" color={color} style={styles.item}>
				{text}
			</AppText>
		</Row>
	);
}

/** The truck, how current this phone's copy is, the crew note and any late collection. */
export function OperationInfo({ operation }) {
	const { isOnline, isLive, syncedAt } = useSyncStatus();
	const { truckLabel, crewNote, queuedCount, stops } = operation;
	const lateStops = stops.filter(
		({ state, report }) => state === "collected" && report?.collection?.isLate,
	);

	return (
		<>
			<Row isSpread wraps style={styles.row}>
				<InfoItem icon="bus-outline" text={truckLabel} />
				<InfoItem
					icon={isOnline ? "cloud-done-outline" : "cloud-offline-outline"}
					text={joinParts(isOnline && isLive && "Live", formatLastSync(syncedAt))}
					color={isOnline ? "textSecondary" : "warning"}
				/>
				{queuedCount > 0 && (
					<InfoItem
						icon="cloud-upload-outline"
						text={`${formatCount(queuedCount, "change")} waiting to send`}
						color="warning"
					/>
				)}
			</Row>
			{lateStops.map(({ report }) => (
				<Callout
					key={report.id}
					tone="warning"
					title="Collected after it left the route"
					message={`${identifyVehicle(report)}. It is flagged to the approvers.`}
				/>
			))}
			{crewNote ? <Callout icon="chatbox-ellipses" title="Crew note" message={crewNote} /> : null}
		</>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: spacing.xs },
	item: { flexShrink: 1 },
});
