import { AddToOperationScreen } from "./AddToOperationScreen";
import { OperationDetailScreen } from "./OperationDetailScreen";
import { OperationFormScreen } from "./OperationFormScreen";
import { OutcomeScreen } from "./OutcomeScreen";

export const OPERATION_ROUTES = {
	OperationDetail: OperationDetailScreen,
	OperationForm: OperationFormScreen,
	AddToOperation: AddToOperationScreen,
	Outcome: OutcomeScreen,
};
