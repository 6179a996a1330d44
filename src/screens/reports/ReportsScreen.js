import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { ReportCard } from "../../components/reports/ReportCard";
import { useArea } from "../../hooks/useArea";
import { useReports } from "../../hooks/useReports";

export function ReportsScreen({ navigation }) {
	const area = useArea();
	const reports = useReports();
	const openReport = useCallback(
		(report) => navigation.navigate("ReportDetail", { reportId: report.id }),
		[navigation],
	);
	return (
		<Screen header={<TabHeader title="Reports" subtitle={area?.name} />} isScrollable={false}>
			<FlashList
				data={reports}
				keyExtractor={(report) => report.id}
				renderItem={({ item }) => <ReportCard report={item} onPress={openReport} />}
				ListEmptyComponent={<EmptyState icon="car-outline" title="No reports in your area" />}
			/>
		</Screen>
	);
}
