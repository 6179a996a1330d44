import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";

export function OperationsScreen() {
	return <Screen header={<TabHeader title="Operations" />} />;
}
