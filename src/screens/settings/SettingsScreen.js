import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";

export function SettingsScreen() {
	return <Screen header={<TabHeader title="Settings" />} />;
}
