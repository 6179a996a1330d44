import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";

export function InsightsScreen() {
	return <Screen header={<TabHeader title="Insights" />} />;
}
