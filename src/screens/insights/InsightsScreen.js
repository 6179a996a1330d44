import { Button } from "../../components/Button";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { TabHeader } from "../../components/layout/TabHeader";
import { useInsights } from "../../hooks/reports/useInsights";
import { useArea } from "../../hooks/useArea";
import { formatTime, joinParts } from "../../messages/format";
import { InsightsContent } from "./InsightsContent";

export function InsightsScreen({ navigation }) {
	const area = useArea();
	const query = useInsights();
	const updateTime = query.data && `Updated ${formatTime(query.data.generatedAt)}`;
	const exportButton = (
		<Button
			label="Export"
			icon="share-outline"
			variant="secondary"
			isCompact
			onPress={() => navigation.navigate("ExportReports")}
		/>
	);

	return (
		<QueryScreen
			query={query}
			errorTitle="Couldn't load the figures"
			header={
				<TabHeader
					title="Insights"
					subtitle={joinParts(area?.name, updateTime)}
					actions={exportButton}
				/>
			}
		>
			{(insights) => <InsightsContent insights={insights} />}
		</QueryScreen>
	);
}
