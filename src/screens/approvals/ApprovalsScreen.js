import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";

export function ApprovalsScreen() {
	return <Screen header={<TabHeader title="Approvals" />} />;
}
