import { ReportGate } from "../../components/reports/ReportGate";
import { useEnqueue } from "../../hooks/sync/useOutbox";
import { CLOSE_REASON_OPTIONS } from "../../messages/options";
import { identifyVehicle } from "../../messages/vehicle";
import { ReasonForm } from "./forms/ReasonForm";
import { RelatedReports } from "./RelatedReports";

const TITLE = "Close report";

function CloseForm({ report, onLinked }) {
	const enqueue = useEnqueue({ showsErrorToast: false });
	const holdEffect = report.hold ? " Its hold ends." : "";
	return (
		<ReasonForm
			title={TITLE}
			report={report}
			actionName="close"
			consequence={`${identifyVehicle(report)} will not be collected.${holdEffect} This can't be undone.`}
			reasonOptions={CLOSE_REASON_OPTIONS}
			renderFollowUp={(reasonCode) =>
				reasonCode === "duplicate" && <RelatedReports report={report} onLinked={onLinked} />
			}
			action={enqueue}
			worksOffline
			buttonProps={{ label: "Close this report", variant: "destructive" }}
			onSubmit={(payload) => enqueue.run({ type: "close", reportId: report.id, payload })}
		/>
	);
}

export function CloseReportScreen({ navigation, route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <CloseForm report={report} onLinked={navigation.goBack} />}
		</ReportGate>
	);
}
