import { ReportGate } from "../../components/reports/ReportGate";
import { useWithdrawApproval } from "../../hooks/reports/useReportWrites";
import { ReasonForm } from "./forms/ReasonForm";

const TITLE = "Withdraw approval";

export function WithdrawApprovalScreen({ route }) {
	const { reportId } = route.params;
	const withdrawApproval = useWithdrawApproval(reportId);
	return (
		<ReportGate reportId={reportId} title={TITLE}>
			{(report) => (
				<ReasonForm
					title={TITLE}
					report={report}
					actionName="withdrawApproval"
					consequence="The report goes back to the agents, still on hold. They see your reason, and can close it or submit it again."
					action={withdrawApproval}
					buttonProps={{ label: "Withdraw this approval", variant: "destructive" }}
					onSubmit={withdrawApproval.run}
				/>
			)}
		</ReportGate>
	);
}
