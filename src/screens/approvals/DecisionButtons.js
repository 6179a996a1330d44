import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/layout/ButtonRow";
import { useSession } from "../../context/SessionContext";
import { findDecisionBlocker } from "../../domain/approvals";
import { DECISION_BLOCKER_MESSAGES, DECISION_OPTIONS } from "../../messages/approvals";

/** Reject and Approve for a submitted report. Each opens the Decision screen. */
export function DecisionButtons({ report }) {
	const navigation = useNavigation();
	const { user } = useSession();
	const approvalBlocker = findDecisionBlocker(report, user, "approved");
	return (
		<>
			{approvalBlocker && (
				<AppText variant="secondary" color="textSecondary" isCentered>
					{DECISION_BLOCKER_MESSAGES[approvalBlocker]}
				</AppText>
			)}
			<ButtonRow>
				{Object.entries(DECISION_OPTIONS).map(([decision, option]) => (
					<Button
						key={decision}
						{...option}
						variant={decision === "approved" ? "primary" : "secondary"}
						isDisabled={findDecisionBlocker(report, user, decision) !== null}
						onPress={() => navigation.navigate("Decision", { reportId: report.id, decision })}
					/>
				))}
			</ButtonRow>
		</>
	);
}
