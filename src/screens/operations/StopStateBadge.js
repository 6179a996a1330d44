import { Badge } from "../../components/Badge";
import { STOP_STATE_OPTIONS } from "../../messages/operations";

export function StopStateBadge({ stop }) {
	const option = STOP_STATE_OPTIONS[stop.state];
	return option ? <Badge {...option} /> : null;
}
