import { Callout } from "../../components/feedback/Callout";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { useDecisionBlockers } from "../../hooks/reports/useApprovals";
import { DECISION_BLOCKER_MESSAGES, DECISION_OPTIONS } from "../../messages/approvals";
import { getErrorMessage } from "../../messages/errors";

/** The button that sends `decision`, under its blocker or the `error` of the last attempt. */
export function DecisionFooter({ report, decision, error, isSaving, onSubmit }) {
	const blocker = useDecisionBlockers(report)[decision];
	return (
		<>
			{blocker && <Callout tone="warning" message={DECISION_BLOCKER_MESSAGES[blocker]} />}
			{error && !blocker && <Callout tone="error" message={getErrorMessage(error)} />}
			<OnlineButton
				label={`${DECISION_OPTIONS[decision].label} ${report.sheet?.plate ?? "this vehicle"}`}
				variant={decision === "approved" ? "primary" : "destructive"}
				isDisabled={Boolean(blocker)}
				isLoading={isSaving}
				onPress={onSubmit}
			/>
		</>
	);
}
