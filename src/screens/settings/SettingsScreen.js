import Constants from "expo-constants";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { SegmentedControl } from "../../components/SegmentedControl";
import { AccountSection } from "../../components/account/AccountSection";
import { Card } from "../../components/layout/Card";
import { ListCard } from "../../components/layout/ListCard";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { TabHeader } from "../../components/layout/TabHeader";
import { useAppearance } from "../../context/AppearanceContext";
import { useAction } from "../../hooks/useAction";
import { spacing } from "../../theme/metrics";
import { LocationRow } from "./LocationRow";
import { ProfileCard } from "./ProfileCard";
import { SyncRow } from "./SyncRow";

const APPEARANCE_OPTIONS = {
	system: { label: "System", icon: "contrast-outline" },
	light: { label: "Light", icon: "sunny-outline" },
	dark: { label: "Dark", icon: "moon-outline" },
};

export function SettingsScreen() {
	const { preference, setPreference } = useAppearance();
	const savePreference = useAction(setPreference);
	return (
		<Screen header={<TabHeader title="Settings" />}>
			<ProfileCard />
			<Section title="This phone">
				<ListCard>
					<SyncRow />
					<LocationRow />
				</ListCard>
			</Section>
			<Section title="Appearance">
				<Card style={styles.appearance}>
					<SegmentedControl
						label="Appearance"
						options={APPEARANCE_OPTIONS}
						value={preference}
						onChange={savePreference.run}
					/>
				</Card>
			</Section>
			<AccountSection />
			<AppText variant="secondary" color="textSecondary" isCentered>
				Kerbline {Constants.expoConfig?.version}
			</AppText>
		</Screen>
	);
}

const styles = StyleSheet.create({
	appearance: { padding: spacing.sm },
});
