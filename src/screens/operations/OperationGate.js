import { useNavigation } from "@react-navigation/native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { useOperation } from "../../hooks/useOperations";

/** Renders `children(operation)`, or a screen that says that the operation has left the phone. */
export function OperationGate({ operationId, children }) {
	const navigation = useNavigation();
	const operation = useOperation(operationId);
	if (operation) return children(operation);
	return (
		<Screen title="Operation">
			<EmptyState
				icon="calendar-clear-outline"
				tone="neutral"
				title="This operation is no longer available"
				message="Operations leave this phone 30 days after they end."
			>
				<Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
			</EmptyState>
		</Screen>
	);
}
