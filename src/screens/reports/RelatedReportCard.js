import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "../../components/layout/Card";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { Touchable } from "../../components/Touchable";
import { joinParts } from "../../messages/format";
import { formatVehicleName } from "../../messages/vehicle";
import { spacing } from "../../theme/metrics";

/** Another report, with the `relation` that makes it relevant. `children` is an action on it. */
export function RelatedReportCard({ report, relation, children }) {
	const navigation = useNavigation();
	const details = joinParts(relation, formatVehicleName(report.sheet), report.referenceNumber);
	return (
		<Card isFlush>
			<Touchable onPress={() => navigation.push("ReportDetail", { reportId: report.id })}>
				<ReportSummary report={report} details={details} style={styles.summary} />
			</Touchable>
			{children ? <Divider bold /> : null}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	summary: { padding: spacing.md },
});
