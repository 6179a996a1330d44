import { OFFENCE_CONDITION_OPTIONS, RECOVERY_FLAG_OPTIONS } from "../../messages/options";
import { Badge } from "../Badge";
import { Row } from "../layout/Row";

/** The sheet's recovery flags and the offences' conditions, after any badges in `children`. */
export function HazardBadges({ report, children }) {
	const conditions = new Set(report.offences.flatMap((offence) => offence.conditions));
	const badges = [
		...(report.sheet?.recoveryFlags ?? []).map((flag) => RECOVERY_FLAG_OPTIONS[flag]),
		...[...conditions].map((condition) => OFFENCE_CONDITION_OPTIONS[condition]),
	];
	if (badges.length === 0 && !children) return null;
	return (
		<Row wraps>
			{children}
			{badges.map((badge) => (
				<Badge key={badge.label} {...badge} />
			))}
		</Row>
	);
}
