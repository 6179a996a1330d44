import { STATUS_OPTIONS } from "../../messages/options";
import { Badge } from "../Badge";

export function StatusBadge({ status }) {
	return <Badge tone={status} {...STATUS_OPTIONS[status]} />;
}
