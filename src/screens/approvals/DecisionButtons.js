import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/layout/ButtonRow";
import { useDecisionBlockers } from "../../hooks/reports/useApprovals";
import { DECISION_BLOCKER_MESSAGES, DECISION_OPTIONS } from "../../messages/approvals";

/** Reject and Approve for a submitted report. Each opens the Decision screen. */
export function DecisionButtons({ report }) {
	const navigation = useNavigation();
	const blockers = useDecisionBlockers(report);
	const openDecision = (decision) =>
		navigation.navigate("Decision", { reportId: report.id, decision }, { merge: true });

	return (
		<>
			{blockers.approved && (
				<AppText variant="secondary" color="textSecondary" isCentered>
					{DECISION_BLOCKER_MESSAGES[blockers.approved]}
				</AppText>
			)}
			<ButtonRow>
				{Object.entries(DECISION_OPTIONS).map(([decision, option]) => (
					<Button
						key={decision}
						{...option}
						variant={decision === "approved" ? "primary" : "secondary"}
						isDisabled={blockers[decision] !== null}
						onPress={() => openDecision(decision)}
					/>
				))}
			</ButtonRow>
		</>
	);
}
