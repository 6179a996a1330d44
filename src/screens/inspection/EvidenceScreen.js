import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { EvidenceSections } from "../../components/reports/EvidenceSections";
import { ReportGate } from "../../components/reports/ReportGate";
import { ReportSummary } from "../../components/reports/ReportSummary";

const TITLE = "Evidence";

export function EvidenceScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => (
				<Screen title={TITLE} offlineMessage="Offline. Showing what is saved on this phone.">
					<Card>
						<ReportSummary report={report} />
					</Card>
					<EvidenceSections report={report} />
				</Screen>
			)}
		</ReportGate>
	);
}
