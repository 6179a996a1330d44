import { CloseReportScreen } from "./CloseReportScreen";
import { CorrectPositionScreen } from "./CorrectPositionScreen";
import { HistoryScreen } from "./HistoryScreen";
import { HoldReportScreen } from "./HoldReportScreen";
import { NewReportScreen } from "./NewReportScreen";
import { ReleaseHoldScreen } from "./ReleaseHoldScreen";
import { ReportDetailScreen } from "./ReportDetailScreen";
import { WithdrawApprovalScreen } from "./WithdrawApprovalScreen";

export const REPORT_ROUTES = {
	ReportDetail: ReportDetailScreen,
	NewReport: NewReportScreen,
	CorrectPosition: CorrectPositionScreen,
	CloseReport: CloseReportScreen,
	HoldReport: HoldReportScreen,
	ReleaseHold: ReleaseHoldScreen,
	WithdrawApproval: WithdrawApprovalScreen,
	History: HistoryScreen,
};
