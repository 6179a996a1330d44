import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { findStop, isStopPending } from "../../domain/operations";
import { useReportOperation } from "../../hooks/operations/useOperations";
import { OutcomeButtons } from "./OutcomeButtons";

/** Report detail's footer for an operator, while the report is approved or scheduled. */
export function OperatorActions({ report }) {
	const navigation = useNavigation();
	const operation = useReportOperation(report.id);

	if (report.status === "approved") {
		return (
			<>
				{report.hold && (
					<AppText variant="secondary" color="textSecondary" isCentered>
						This vehicle is on hold. An approver must release it first.
					</AppText>
				)}
				<Button
					label="Add to operation"
					icon="calendar"
					isDisabled={Boolean(report.hold)}
					onPress={() => navigation.navigate("AddToOperation", { reportId: report.id })}
				/>
			</>
		);
	}
	if (!operation) return null;

	const isAwaitingOutcome = operation.isStarted && isStopPending(findStop(operation, report.id));
	return (
		<>
			{isAwaitingOutcome && <OutcomeButtons operationId={operation.id} reportId={report.id} />}
			<Button
				label="Open operation"
				variant={isAwaitingOutcome ? "text" : "primary"}
				isCompact={isAwaitingOutcome}
				onPress={() =>
					navigation.navigate("OperationDetail", { operationId: operation.id }, { pop: true })
				}
			/>
		</>
	);
}
