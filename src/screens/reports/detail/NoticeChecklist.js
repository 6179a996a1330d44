import { useNavigation } from "@react-navigation/native";

import { ListCard } from "../../../components/layout/ListCard";
import { Section } from "../../../components/layout/Section";
import { getNoticeState } from "../../../domain/notice";
import { useArea } from "../../../hooks/useArea";
import { formatCount, formatDate } from "../../../messages/format";
import { ChecklistRow } from "./ChecklistRow";

const RECHECK_STATES = { running: "optional", expired: "due", rechecked: "done" };

function describeNotice(notice, noticeState, periodDays) {
	if (!notice) return `Gives the owner ${formatCount(periodDays, "day")}`;
	return `${noticeState === "running" ? "Ends" : "Ended"} ${formatDate(notice.expiresAt)}`;
}

/** The notice and its recheck, unless there is none and the area has turned notices off. */
export function NoticeChecklist({ report }) {
	const navigation = useNavigation();
	const periodDays = useArea()?.noticePeriodDays ?? 0;
	if (periodDays === 0 && !report.notice) return null;

	const { id: reportId, notice, reinspection } = report;
	const noticeState = getNoticeState(report);
	return (
		<Section title="Notice period">
			<ListCard>
				<ChecklistRow
					icon="newspaper-outline"
					title="Notice"
					subtitle={describeNotice(notice, noticeState, periodDays)}
					state={notice ? "done" : "optional"}
					onPress={() => navigation.navigate("Notice", { reportId })}
				/>
				{notice && (
					<ChecklistRow
						icon="eye-outline"
						title="Recheck"
						subtitle={
							reinspection
								? `Still there on ${formatDate(reinspection.observedAt)}`
								: "See if it is still there"
						}
						state={RECHECK_STATES[noticeState]}
						onPress={() => navigation.navigate("Recheck", { reportId })}
					/>
				)}
			</ListCard>
		</Section>
	);
}
