import { formatDateTime, joinLines } from "../../messages/format";
import { HOLD_REASON_OPTIONS } from "../../messages/options";
import { Callout } from "../feedback/Callout";

export function HoldCallout({ hold }) {
	return (
		<Callout
			tone="error"
			icon="pause-circle"
			title={`On hold: ${HOLD_REASON_OPTIONS[hold.reasonCode].label}`}
			message={joinLines(
				hold.note,
				`Since ${formatDateTime(hold.at)}. Only an approver can release it.`,
			)}
		/>
	);
}
