import { useEnqueue } from "../../hooks/sync/useOutbox";
import { CLOSE_REASON_OPTIONS } from "../../messages/options";
import { identifyVehicle } from "../../messages/vehicle";
import { ReasonScreen } from "./forms/ReasonScreen";
import { RelatedReports } from "./RelatedReports";

function describeConsequence(report) {
	const holdEffect = report.hold ? " Its hold ends." : "";
	return `${identifyVehicle(report)} will not be collected.${holdEffect} This can't be undone.`;
}

export function CloseReportScreen({ navigation, route }) {
	const { reportId } = route.params;
	const enqueue = useEnqueue({ showsErrorToast: false });
	return (
		<ReasonScreen
			title="Close report"
			reportId={reportId}
			actionName="close"
			action={enqueue}
			describeConsequence={describeConsequence}
			reasonOptions={CLOSE_REASON_OPTIONS}
			renderFollowUp={(report, reasonCode) =>
				reasonCode === "duplicate" && (
					<RelatedReports report={report} onLinked={navigation.goBack} />
				)
			}
			worksOffline
			buttonProps={{ label: "Close this report", variant: "destructive" }}
			onSubmit={(payload) => enqueue.run({ type: "close", reportId, payload })}
		/>
	);
}
