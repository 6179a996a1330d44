import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "./components/feedback/ToastHost";
import { AppearanceProvider, useAppearance } from "./context/AppearanceContext";
import { ServicesProvider, useAdapters } from "./context/ServicesContext";
import { SessionProvider, useSession } from "./context/SessionContext";
import { RootStack } from "./navigation/RootStack";
import { LoadFailedScreen } from "./screens/auth/LoadFailedScreen";
import { fontAssets } from "./theme/fontAssets";
import { createPaperTheme } from "./theme/libraryThemes";

function AppContent() {
	const { splashScreen } = useAdapters();
	const { status } = useSession();
	const { colors, isDark } = useAppearance();
	const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
	const [areFontsLoaded, fontError] = useFonts(fontAssets);
	const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		if (isReady) splashScreen.hide();
	}, [isReady, splashScreen]);

	if (!isReady) return null;
	return (
		<PaperProvider theme={paperTheme}>
			<StatusBar style={isDark ? "light" : "dark"} />
			{status === "loadFailed" ? <LoadFailedScreen /> : <RootStack />}
			<ToastHost />
		</PaperProvider>
	);
}

/** `adapters` is everything that touches the device; the entry point supplies it. */
export function App({ adapters }) {
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ServicesProvider adapters={adapters}>
						<AppearanceProvider>
							<SessionProvider>
								<AppContent />
							</SessionProvider>
						</AppearanceProvider>
					</ServicesProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
