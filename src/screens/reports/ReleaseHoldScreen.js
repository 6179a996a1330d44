import { useForm } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/layout/Card";
import { HoldCallout } from "../../components/reports/HoldCallout";
import { ReportGate } from "../../components/reports/ReportGate";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { isReportOpen } from "../../domain/statuses";
import { useReleaseHold } from "../../hooks/reports/useReportWrites";
import { ReportActionForm } from "./forms/ReportActionForm";

const TITLE = "Release hold";

function describeConsequence(report) {
	if (!isReportOpen(report)) return "Release the hold once you have followed this case up.";
	return report.status === "approved"
		? "Crews will be able to collect this vehicle straight away."
		: "This vehicle can then be approved for collection.";
}

function ReleaseForm({ report }) {
	const form = useForm();
	const releaseHold = useReleaseHold(report.id);
	return (
		<ReportActionForm
			title={TITLE}
			form={form}
			action={releaseHold}
			blocker={report.hold ? null : "Someone else has already released this hold."}
			hasUnsavedInput={false}
			buttonProps={{ label: "Release this hold", icon: "play-circle" }}
			onSubmit={releaseHold.run}
		>
			<Card>
				<ReportSummary report={report} />
				<AppText variant="secondary" color="textSecondary">
					{describeConsequence(report)}
				</AppText>
			</Card>
			{report.hold && <HoldCallout hold={report.hold} />}
		</ReportActionForm>
	);
}

export function ReleaseHoldScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <ReleaseForm report={report} />}
		</ReportGate>
	);
}
