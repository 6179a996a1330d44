import { memo } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { useDistanceText } from "../../hooks/location/useLocation";
import { formatAge, joinParts } from "../../messages/format";
import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../layout/Card";
import { Row } from "../layout/Row";
import { NextStepBadge } from "./NextStepBadge";
import { ReportSummary } from "./ReportSummary";
import { SyncBadge } from "./SyncBadge";

/** A row of a report list. `onPress(report)` must be stable, or every row renders on each change. */
export const ReportCard = memo(function ReportCard({ report, onPress }) {
	const distance = useDistanceText(report);
	return (
		<Card isFlush onPress={() => onPress(report)}>
			<ReportSummary report={report} style={styles.summary} />
			<Divider bold />
			<Row isSpread wraps style={styles.footer}>
				<AppText variant="secondary" color="textSecondary">
					{joinParts(formatAge(report.createdAt), distance)}
				</AppText>
				<NextStepBadge report={report} />
				<SyncBadge report={report} />
			</Row>
		</Card>
	);
});

const styles = StyleSheet.create({
	summary: { padding: spacing.md },
	footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
