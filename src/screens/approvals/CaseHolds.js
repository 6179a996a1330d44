import { useNavigation } from "@react-navigation/native";

import { Callout } from "../../components/feedback/Callout";
import { useHeldDuplicate } from "../../hooks/reports/useApprovals";
import { formatDateTime, joinLines, joinParts } from "../../messages/format";
import { HOLD_REASON_OPTIONS } from "../../messages/options";

function CaseHold({ title, hold, action }) {
	const reason = HOLD_REASON_OPTIONS[hold.reasonCode].label;
	const message = joinLines(joinParts(reason, formatDateTime(hold.at)), hold.note);
	return (
		<Callout tone="error" icon="pause-circle" title={title} message={message} action={action} />
	);
}

/** The holds that block the approval of `report`, each with the way to its release. */
export function CaseHolds({ report }) {
	const navigation = useNavigation();
	const duplicate = useHeldDuplicate(report);
	return (
		<>
			{report.hold && (
				<CaseHold
					title="This report is on hold"
					hold={report.hold}
					action={{
						label: "Release hold",
						onPress: () => navigation.navigate("ReleaseHold", { reportId: report.id }),
					}}
				/>
			)}
			{duplicate && (
				<CaseHold
					title="Another report of this vehicle is on hold"
					hold={duplicate.hold}
					action={{
						label: `Open report ${duplicate.referenceNumber}`,
						onPress: () => navigation.push("ReportDetail", { reportId: duplicate.id }),
					}}
				/>
			)}
		</>
	);
}
