import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";

export function AdminScreen() {
	return <Screen header={<TabHeader title="Admin" />} />;
}
