import { useWithdrawApproval } from "../../hooks/reports/useReportWrites";
import { ReasonScreen } from "./forms/ReasonScreen";

const CONSEQUENCE =
	"The report goes back to the agents, still on hold. They see your reason, and can close it or submit it again.";

export function WithdrawApprovalScreen({ route }) {
	const { reportId } = route.params;
	const withdrawApproval = useWithdrawApproval(reportId);
	return (
		<ReasonScreen
			title="Withdraw approval"
			reportId={reportId}
			actionName="withdrawApproval"
			action={withdrawApproval}
			describeConsequence={() => CONSEQUENCE}
			buttonProps={{ label: "Withdraw this approval", variant: "destructive" }}
		/>
	);
}
