import { Badge } from "../../components/Badge";
import { OPERATION_STATUS_OPTIONS } from "../../messages/options";

export function OperationStatusBadge({ operation }) {
	return <Badge {...OPERATION_STATUS_OPTIONS[operation.status]} />;
}
