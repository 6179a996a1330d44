import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { IconButton } from "../../components/IconButton";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { HazardBadges } from "../../components/reports/HazardBadges";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { Touchable } from "../../components/Touchable";
import { useDirections } from "../../hooks/location/useDirections";
import { useDistanceText } from "../../hooks/location/useLocation";
import { joinParts } from "../../messages/format";
import { describeCollectionFailure } from "../../messages/operations";
import { describeVehicle } from "../../messages/vehicle";
import { spacing } from "../../theme/metrics";
import { DetailLine } from "./DetailLine";
import { OperationStatusBadge } from "./OperationStatusBadge";

/** The crew's briefing for the stop that they are driving to. */
export function NextStopCard({ operation, stop, onShowActions }) {
	const navigation = useNavigation();
	const openDirections = useDirections();
	const { report } = stop;
	const distance = useDistanceText(report);
	const { vin, notes } = report.sheet ?? {};

	return (
		<Card>
			<Row isSpread wraps>
				<AppText role="heading" variant="label" color="textSecondary">
					{`Next stop · ${stop.number} of ${operation.routeStops.length}`}
				</AppText>
				<OperationStatusBadge operation={operation} />
			</Row>
			<Touchable onPress={() => navigation.push("ReportDetail", { reportId: report.id })}>
				<ReportSummary
					report={report}
					badge={null}
					details={joinParts(describeVehicle(report), distance)}
				/>
			</Touchable>
			<HazardBadges report={report} />
			{Boolean(vin || notes) && (
				<View style={styles.details}>
					<DetailLine label="VIN" value={vin} />
					<DetailLine label="Agent's notes" value={notes} />
				</View>
			)}
			{report.collectionFailure && (
				<Callout
					tone="warning"
					title="An earlier attempt failed"
					message={describeCollectionFailure(report.collectionFailure)}
				/>
			)}
			<Row>
				<Button
					label="Navigate"
					icon="navigate"
					variant="secondary"
					onPress={() => openDirections(report)}
					style={styles.navigate}
				/>
				<IconButton icon="ellipsis-vertical" label="Next stop actions" onPress={onShowActions} />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	details: { gap: spacing.xs },
	navigate: { flex: 1 },
});
