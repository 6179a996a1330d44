import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../components/Icon";
import { useAppearance } from "../context/AppearanceContext";
import { useSession } from "../context/SessionContext";
import { useTabBadgeCounts } from "../hooks/useTabBadgeCounts";
import { AdminScreen } from "../screens/admin/AdminScreen";
import { ApprovalsScreen } from "../screens/approvals/ApprovalsScreen";
import { InsightsScreen } from "../screens/insights/InsightsScreen";
import { OperationsScreen } from "../screens/operations/OperationsScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { fonts } from "../theme/typography";

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS = {
	Reports: { component: ReportsScreen, icon: "car" },
	Approvals: { component: ApprovalsScreen, icon: "shield-checkmark" },
	Operations: { component: OperationsScreen, icon: "calendar" },
	Insights: { component: InsightsScreen, icon: "stats-chart" },
	Admin: { component: AdminScreen, icon: "people" },
	Settings: { component: SettingsScreen, icon: "settings" },
};

const TAB_NAMES_BY_ROLE = {
	agent: ["Reports", "Insights", "Settings"],
	approver: ["Reports", "Approvals", "Insights", "Settings"],
	operator: ["Reports", "Operations", "Settings"],
	admin: ["Reports", "Insights", "Admin", "Settings"],
};

export function RoleTabs() {
	const { user } = useSession();
	const { colors } = useAppearance();
	const { bottom } = useSafeAreaInsets();
	const badgeCounts = useTabBadgeCounts();

	const getScreenOptions = ({ route }) => ({
		headerShown: false,
		tabBarHideOnKeyboard: true,
		tabBarInactiveTintColor: colors.textSecondary,
		tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
		// The bar's height is fixed, so Android would clip a scaled label. iOS never scales it.
		tabBarAllowFontScaling: false,
		tabBarLabelStyle: styles.label,
		tabBarAccessibilityLabel: [badgeCounts[route.name], route.name].filter(Boolean).join(" "),
		tabBarBadge: badgeCounts[route.name] || undefined,
		tabBarBadgeStyle: styles.badge,
		tabBarIcon: ({ focused }) => (
			<Icon
				name={focused ? TABS[route.name].icon : `${TABS[route.name].icon}-outline`}
				size={23}
				color={focused ? "accent" : "textSecondary"}
			/>
		),
	});

	return (
		<Tabs.Navigator screenOptions={getScreenOptions}>
			{TAB_NAMES_BY_ROLE[user.role].map((name) => (
				<Tabs.Screen key={name} name={name} component={TABS[name].component} />
			))}
		</Tabs.Navigator>
	);
}

const styles = StyleSheet.create({
	label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
	badge: { fontFamily: fonts.bold, fontSize: 11 },
});
