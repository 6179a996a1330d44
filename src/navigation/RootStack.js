import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useAppearance } from "../context/AppearanceContext";
import { useSession } from "../context/SessionContext";
import { useAccountLink } from "../hooks/account/useAccountLink";
import { ADMIN_ROUTES, AREA_SETUP_ROUTES } from "../screens/admin/routes";
import { APPROVAL_ROUTES } from "../screens/approvals/routes";
import { PUBLIC_ROUTES, SIGNED_OUT_ROUTES, UNASSIGNED_ROUTES } from "../screens/auth/routes";
import { DRAWING_ROUTES } from "../screens/drawing/routes";
import { INSIGHT_ROUTES } from "../screens/insights/routes";
import { INSPECTION_ROUTES } from "../screens/inspection/routes";
import { OPERATION_ROUTES } from "../screens/operations/routes";
import { StopAlertHost } from "../screens/operations/StopAlertHost";
import { REPORT_ROUTES } from "../screens/reports/routes";
import { SETTINGS_ROUTES } from "../screens/settings/routes";
import { SYNC_ROUTES } from "../screens/sync/routes";
import { createNavigationTheme } from "../theme/libraryThemes";
import { RoleTabs } from "./RoleTabs";

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map or a photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const MEMBER_ROUTES = {
	Tabs: RoleTabs,
	...REPORT_ROUTES,
	...INSPECTION_ROUTES,
	...DRAWING_ROUTES,
	...INSIGHT_ROUTES,
	...SETTINGS_ROUTES,
	...SYNC_ROUTES,
};

const EXTRA_ROUTES_BY_ROLE = {
	approver: APPROVAL_ROUTES,
	operator: OPERATION_ROUTES,
	admin: ADMIN_ROUTES,
};

const ROUTE_NAMES_BY_LINK_KIND = { invite: "AcceptInvite", "reset-password": "ResetPassword" };

/** Returns screen components by route name. The first one is the initial route. */
function getRoutes(user) {
	if (!user) return SIGNED_OUT_ROUTES;
	if (!user.areaId) return { ...UNASSIGNED_ROUTES, ...AREA_SETUP_ROUTES, ...SETTINGS_ROUTES };
	return { ...MEMBER_ROUTES, ...EXTRA_ROUTES_BY_ROLE[user.role] };
}

export function RootStack() {
	const { user } = useSession();
	const { colors, isDark } = useAppearance();
	const animation = useReducedMotion() ? "fade" : "default";
	const navigationRef = useNavigationContainerRef();
	const [isReady, setIsReady] = useState(false);
	const { link, clearLink } = useAccountLink();

	useEffect(() => {
		if (!isReady || !link) return;
		clearLink();
		navigationRef.navigate(ROUTE_NAMES_BY_LINK_KIND[link.kind], { code: link.code });
	}, [isReady, link, clearLink, navigationRef]);

	return (
		<NavigationContainer
			ref={navigationRef}
			onReady={() => setIsReady(true)}
			theme={createNavigationTheme(colors, isDark)}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
				{Object.entries({ ...getRoutes(user), ...PUBLIC_ROUTES }).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component} />
				))}
			</Stack.Navigator>
			{user?.areaId && user.role === "operator" && <StopAlertHost />}
		</NavigationContainer>
	);
}
