import { MissingRecordScreen } from "../../components/layout/MissingRecordScreen";
import { useOperation } from "../../hooks/operations/useOperations";

/** Renders `children(operation)`, or a screen that says that the operation has left the phone. */
export function OperationGate({ operationId, children }) {
	const operation = useOperation(operationId);
	if (operation) return children(operation);
	return (
		<MissingRecordScreen
			screenTitle="Operation"
			icon="calendar-clear-outline"
			title="This operation is no longer available"
			message="Operations leave this phone 30 days after they end."
		/>
	);
}
