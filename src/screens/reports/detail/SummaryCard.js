import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { AppMap } from "../../../components/maps/AppMap";
import { MapPin } from "../../../components/maps/MapPin";
import { PlateBadge } from "../../../components/reports/PlateBadge";
import { StatusBadge } from "../../../components/reports/StatusBadge";
import { SyncBadge } from "../../../components/reports/SyncBadge";
import { useAppearance } from "../../../context/AppearanceContext";
import { computeRegion } from "../../../domain/geo";
import { useDirections } from "../../../hooks/location/useDirections";
import { useDistanceText } from "../../../hooks/location/useLocation";
import { formatCoordinates, joinParts } from "../../../messages/format";
import { describeProgress, describeReportAge } from "../../../messages/reports";
import { radii, spacing } from "../../../theme/metrics";

const PROGRESS_STATUSES = ["new", "inspected", "submitted", "approved", "scheduled", "collected"];

function MiniMap({ report }) {
	const openDirections = useDirections();
	return (
		<View style={styles.map}>
			<AppMap
				key={formatCoordinates(report)}
				accessibilityLabel={`Map of ${report.address}`}
				initialRegion={computeRegion([report])}
				isInteractive={false}
			>
				<MapPin position={report} status={report.status} size={38} />
			</AppMap>
			<Button
				label="Navigate"
				icon="navigate"
				variant="floating"
				isCompact
				onPress={() => openDirections(report)}
				style={styles.navigateButton}
			/>
		</View>
	);
}

/** A report that ended without a collection fills the bar in its own colour. */
function ProgressBar({ status }) {
	const { colors } = useAppearance();
	const stepCount = PROGRESS_STATUSES.indexOf(status) + 1 || PROGRESS_STATUSES.length;
	return (
		<Row aria-hidden gap="xs" style={styles.progress}>
			{PROGRESS_STATUSES.map((step, index) => {
				const color = index < stepCount ? colors.tones[status].text : colors.tones.neutral.outline;
				return <View key={step} style={[styles.step, { backgroundColor: color }]} />;
			})}
		</Row>
	);
}

export function SummaryCard({ report, queuedChange }) {
	const distance = useDistanceText(report);
	const coordinates = formatCoordinates(report);
	return (
		<Card isFlush>
			<MiniMap report={report} />
			<View style={styles.content}>
				<Row isSpread wraps style={styles.identity}>
					<PlateBadge plate={report.sheet?.plate} isLarge />
					<StatusBadge status={report.status} />
				</Row>
				<AppText role="heading" variant="heading" selectable>
					{report.address}
				</AppText>
				<AppText variant="secondary" color="textSecondary" selectable>
					{joinParts(coordinates !== report.address && coordinates, distance && `${distance} away`)}
				</AppText>
				<ProgressBar status={report.status} />
				<AppText variant="secondaryStrong">{describeProgress(report, queuedChange)}</AppText>
				<Row isSpread wraps>
					<AppText variant="secondary" color="textSecondary">
						{describeReportAge(report)}
					</AppText>
					<SyncBadge report={report} />
				</Row>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	map: { height: 140 },
	navigateButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
	content: { gap: 2, padding: spacing.lg },
	identity: { marginBottom: spacing.sm },
	progress: { marginTop: spacing.md - 2, marginBottom: spacing.sm },
	step: { flex: 1, height: 5, borderRadius: radii.pill },
});
