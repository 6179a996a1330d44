import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { useAppearance } from "../../context/AppearanceContext";
import { crossesMidnight } from "../../domain/schedule";
import { formatCount, joinParts } from "../../messages/format";
import { formatWindow, STOP_STATE_OPTIONS } from "../../messages/operations";
import { OPERATION_STATUS_OPTIONS } from "../../messages/options";
import { radii, spacing } from "../../theme/metrics";
import { OperationStatusBadge } from "./OperationStatusBadge";

function describeProgress({ routeStops, pendingStops, isStarted, isFinished }) {
	const stopCount = formatCount(routeStops.length, "stop");
	if (isFinished) {
		const collectedCount = routeStops.filter(({ state }) => state === "collected").length;
		return joinParts(stopCount, `${collectedCount} collected`);
	}
	const nextAddress = pendingStops[0].report?.address;
	return joinParts(
		isStarted ? `${routeStops.length - pendingStops.length} of ${stopCount} done` : stopCount,
		nextAddress && `${isStarted ? "Next" : "First"}: ${nextAddress}`,
	);
}

function ProgressBar({ stops }) {
	const { tones } = useAppearance().colors;
	return (
		<View style={styles.progress}>
			{stops.map(({ reportId, state }) => {
				const tone = tones[STOP_STATE_OPTIONS[state]?.tone];
				const backgroundColor = tone ? tone.text : tones.neutral.outline;
				return <View key={reportId} style={[styles.segment, { backgroundColor }]} />;
			})}
		</View>
	);
}

export function OperationCard({ operation, isOverdue, onPress }) {
	const { status, truckLabel, routeStops, queuedCount } = operation;
	return (
		<Card onPress={onPress}>
			<Row gap="md">
				<IconTile icon="bus" tone={OPERATION_STATUS_OPTIONS[status].tone} size={44} />
				<Row gap="xs" isSpread wraps style={styles.fill}>
					<View style={styles.titles}>
						<AppText variant="subheading">{truckLabel}</AppText>
						<AppText variant="secondary" color="textSecondary">
							{joinParts(formatWindow(operation), crossesMidnight(operation) && "Overnight")}
						</AppText>
					</View>
					<OperationStatusBadge operation={operation} />
				</Row>
			</Row>
			{routeStops.length > 0 && <ProgressBar stops={routeStops} />}
			<AppText variant="secondary" color="textSecondary" numberOfLines={2}>
				{describeProgress(operation)}
			</AppText>
			{(isOverdue || queuedCount > 0) && (
				<Row wraps>
					{isOverdue && <Badge label="Window has passed" icon="time-outline" tone="warning" />}
					{queuedCount > 0 && (
						<Badge label="Waiting to send" icon="cloud-upload-outline" tone="warning" />
					)}
				</Row>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	titles: { flexShrink: 1 },
	progress: { flexDirection: "row", gap: spacing.xs - 1 },
	segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
