import { ErrorState } from "../../components/feedback/ErrorState";
import { SkeletonList } from "../../components/feedback/SkeletonList";
import { Screen } from "../../components/layout/Screen";
import { EvidenceSections } from "../../components/reports/EvidenceSections";
import { ReportGate } from "../../components/reports/ReportGate";
import { SiteVisits } from "../../components/reports/SiteVisits";
import { OutboxAlerts } from "../../components/sync/OutboxAlerts";
import { useSession } from "../../context/SessionContext";
import { arrangeActions, findQueuedStatusChange } from "../../domain/actions";
import { hasEvidence } from "../../domain/submission";
import { useAvailableActions } from "../../hooks/reports/useAvailableActions";
import { useReportDownload } from "../../hooks/reports/useReportDownload";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { InspectionChecklist } from "./detail/InspectionChecklist";
import { NoticeChecklist } from "./detail/NoticeChecklist";
import { RecentHistory } from "./detail/RecentHistory";
import { ReportCallouts } from "./detail/ReportCallouts";
import { ReportFooter } from "./detail/ReportFooter";
import { ReportMenu } from "./detail/ReportMenu";
import { ResidentReport } from "./detail/ResidentReport";
import { SummaryCard } from "./detail/SummaryCard";
import { RelatedReports } from "./RelatedReports";

function ReportDetail({ report }) {
	const { user } = useSession();
	const availableActions = useAvailableActions(report);
	const queuedChange = findQueuedStatusChange(useReportOutboxItems(report.id));
	const { primary, secondary, menu } = arrangeActions(availableActions);
	const footerProps = { report, primary, secondary, queuedChange };
	// These come first until there is a sheet: they say which vehicle is meant, and if it is known.
	const backgroundSections = (
		<>
			<ResidentReport report={report} />
			{user.role !== "operator" && <RelatedReports report={report} />}
		</>
	);

	return (
		<Screen
			title={`Report ${report.referenceNumber}`}
			headerActions={<ReportMenu report={report} actionNames={menu} />}
			footer={(primary || queuedChange) && <ReportFooter {...footerProps} />}
		>
			<ReportCallouts report={report} />
			<OutboxAlerts reportId={report.id} />
			<SummaryCard report={report} queuedChange={queuedChange} />
			{!report.sheet && backgroundSections}
			{availableActions.edit && <InspectionChecklist report={report} />}
			{availableActions.recordNotice ? (
				<NoticeChecklist report={report} />
			) : (
				<SiteVisits report={report} />
			)}
			{!availableActions.edit && hasEvidence(report) && <EvidenceSections report={report} />}
			{report.sheet && backgroundSections}
			<RecentHistory report={report} />
		</Screen>
	);
}

export function ReportDetailScreen({ route }) {
	const { reportId } = route.params;
	const { report, error, retry } = useReportDownload(reportId);

	if (!report && error?.code !== "not_found") {
		return (
			<Screen title="Report">
				{error ? (
					<ErrorState error={error} title="Couldn't load this report" onRetry={retry} />
				) : (
					<SkeletonList />
				)}
			</Screen>
		);
	}
	return (
		<ReportGate reportId={reportId} title="Report">
			{(currentReport) => <ReportDetail key={reportId} report={currentReport} />}
		</ReportGate>
	);
}
