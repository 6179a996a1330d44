import { Callout } from "../../components/feedback/Callout";
import { QueryContent } from "../../components/feedback/QueryContent";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { ReportGate } from "../../components/reports/ReportGate";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { useHistory } from "../../hooks/reports/useHistory";
import { formatDate, formatTime } from "../../messages/format";
import { Timeline } from "./Timeline";

/** Returns `[day, events]` pairs, newest first. */
function groupEventsByDay(events) {
	const eventsByDay = new Map();
	for (const event of [...events].reverse()) {
		const day = formatDate(event.at);
		eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
	}
	return [...eventsByDay];
}

function History({ report }) {
	const history = useHistory(report);
	return (
		<Screen
			title="History"
			tabIndex={0}
			offlineMessage="Offline. Showing what is saved on this phone."
		>
			<Card>
				<ReportSummary report={report} />
			</Card>
			{history.isOutdated && history.isError && (
				<Callout
					tone="warning"
					message="The latest events couldn't be loaded."
					action={{ label: "Retry", onPress: () => history.refetch() }}
				/>
			)}
			<QueryContent query={history} errorTitle="Couldn't load the history">
				{(events) =>
					groupEventsByDay(events).map(([day, dayEvents]) => (
						<Section key={day} title={day}>
							<Card>
								<Timeline events={dayEvents} formatInstant={formatTime} />
							</Card>
						</Section>
					))
				}
			</QueryContent>
		</Screen>
	);
}

export function HistoryScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title="History">
			{(report) => <History report={report} />}
		</ReportGate>
	);
}
