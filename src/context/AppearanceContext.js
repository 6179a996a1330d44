import { createContext, useContext, useMemo, useSyncExternalStore } from "react";
import { useColorScheme } from "react-native";

import { darkPalette, lightPalette } from "../theme/colors";
import { useServices } from "./ServicesContext";

const AppearanceContext = createContext({ colors: lightPalette, isDark: false });

export function AppearanceProvider({ children }) {
	const { appearance } = useServices();
	const { preference } = useSyncExternalStore(appearance.state.subscribe, appearance.state.get);
	const systemScheme = useColorScheme();
	const isDark = (preference === "system" ? systemScheme : preference) === "dark";

	const value = useMemo(
		() => ({
			colors: isDark ? darkPalette : lightPalette,
			isDark,
			preference,
			setPreference: appearance.setPreference,
		}),
		[appearance, isDark, preference],
	);

	return <AppearanceContext value={value}>{children}</AppearanceContext>;
}

export function useAppearance() {
	return useContext(AppearanceContext);
}
