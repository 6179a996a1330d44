import { ReportGate } from "../../components/reports/ReportGate";
import { usePlaceHold } from "../../hooks/reports/useReportWrites";
import { HOLD_REASON_OPTIONS } from "../../messages/options";
import { ReasonForm } from "./forms/ReasonForm";

const TITLE = "Put on hold";

function describeConsequence({ status }) {
	const stopEffect = status === "scheduled" ? " It leaves its operation now." : "";
	return `It can't be approved or collected until an approver releases the hold.${stopEffect}`;
}

export function HoldReportScreen({ route }) {
	const { reportId } = route.params;
	const placeHold = usePlaceHold(reportId);
	return (
		<ReportGate reportId={reportId} title={TITLE}>
			{(report) => (
				<ReasonForm
					title={TITLE}
					report={report}
					actionName="hold"
					consequence={describeConsequence(report)}
					reasonOptions={HOLD_REASON_OPTIONS}
					action={placeHold}
					buttonProps={{ label: "Hold this vehicle", icon: "pause-circle" }}
					onSubmit={placeHold.run}
				/>
			)}
		</ReportGate>
	);
}
