import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/layout/Row";
import { HazardBadges } from "../../components/reports/HazardBadges";
import { NoticeBadge } from "../../components/reports/NoticeBadge";
import { PlateBadge } from "../../components/reports/PlateBadge";
import { describeCase, formatWaitingTime } from "../../messages/approvals";
import { HOLD_REASON_OPTIONS } from "../../messages/options";

/** Identifies a submitted case, with its hold, notice state and hazards. */
export function CaseHeading({ report }) {
	const holdReason = report.hold && HOLD_REASON_OPTIONS[report.hold.reasonCode].label;
	return (
		<>
			<Row isSpread wraps>
				<PlateBadge plate={report.sheet?.plate} />
				{report.status === "submitted" && (
					<AppText variant="secondary" color="textSecondary">
						{formatWaitingTime(report.submittedAt)}
					</AppText>
				)}
			</Row>
			<View>
				<AppText variant="subheading">{report.address}</AppText>
				<AppText variant="secondary" color="textSecondary">
					{describeCase(report)}
				</AppText>
			</View>
			<HazardBadges report={report}>
				{holdReason && <Badge label={`On hold · ${holdReason}`} icon="pause-circle" tone="error" />}
				{report.notice ? (
					<NoticeBadge report={report} />
				) : (
					<Badge label="No notice" icon="document-outline" />
				)}
			</HazardBadges>
		</>
	);
}
