import { usePlaceHold } from "../../hooks/reports/useReportWrites";
import { HOLD_REASON_OPTIONS } from "../../messages/options";
import { ReasonScreen } from "./forms/ReasonScreen";

function describeConsequence({ status }) {
	const stopEffect = status === "scheduled" ? " It leaves its operation now." : "";
	return `It can't be approved or collected until an approver releases the hold.${stopEffect}`;
}

export function HoldReportScreen({ route }) {
	const { reportId } = route.params;
	const placeHold = usePlaceHold(reportId);
	return (
		<ReasonScreen
			title="Put on hold"
			reportId={reportId}
			actionName="hold"
			action={placeHold}
			describeConsequence={describeConsequence}
			reasonOptions={HOLD_REASON_OPTIONS}
			buttonProps={{ label: "Hold this vehicle", icon: "pause-circle" }}
		/>
	);
}
