import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";

/** The surface that a header draws on, below the status bar. */
export function HeaderBar({ children }) {
	const { colors } = useAppearance();
	const { top } = useSafeAreaInsets();
	const surface = { paddingTop: top, backgroundColor: colors.card, borderColor: colors.outline };
	return <View style={[styles.bar, surface]}>{children}</View>;
}

const styles = StyleSheet.create({
	bar: { borderBottomWidth: 1 },
});
