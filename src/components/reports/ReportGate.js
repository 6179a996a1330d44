import { useReport } from "../../hooks/reports/useReports";
import { MissingRecordScreen } from "../layout/MissingRecordScreen";

/** Renders `children(report)`, or a screen that says that the report has left the phone. */
export function ReportGate({ reportId, title, children }) {
	const report = useReport(reportId);
	if (report) return children(report);
	return (
		<MissingRecordScreen
			screenTitle={title}
			icon="eye-off-outline"
			title="This report is no longer available"
			message="It has left your area, or is no longer yours to act on. Anything you saved is still under Sync in Settings."
		/>
	);
}
