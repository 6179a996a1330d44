import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { SkeletonList } from "../../../components/feedback/SkeletonList";
import { Card } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/Section";
import { useHistory } from "../../../hooks/reports/useHistory";
import { getErrorMessage } from "../../../messages/errors";
import { formatDateTime } from "../../../messages/format";
import { Timeline } from "../Timeline";

const EVENT_COUNT = 3;
const ERROR_MESSAGES = { network_error: "This timeline will load when you're back online." };

export function RecentHistory({ report }) {
	const navigation = useNavigation();
	const { data: events, error, refetch } = useHistory(report);

	return (
		<Section title="Timeline">
			{!events && !error && <SkeletonList rowCount={1} />}
			{!events && error && (
				<Card>
					<AppText color="textSecondary">{getErrorMessage(error, ERROR_MESSAGES)}</AppText>
					<Button label="Retry" variant="secondary" isCompact onPress={() => refetch()} />
				</Card>
			)}
			{events && (
				<Card>
					<Timeline
						events={events.slice(-EVENT_COUNT).reverse()}
						formatInstant={formatDateTime}
						isBrief
					/>
					<Button
						label="Full history"
						variant="secondary"
						isCompact
						onPress={() => navigation.navigate("History", { reportId: report.id })}
					/>
				</Card>
			)}
		</Section>
	);
}
