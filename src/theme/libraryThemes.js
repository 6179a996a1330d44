import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { fonts } from "./typography";

export function createPaperTheme(colors, isDark) {
	const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
	const elevationLevels = Object.keys(baseTheme.colors.elevation);
	return {
		...baseTheme,
		fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
		colors: {
			...baseTheme.colors,
			primary: colors.primary,
			onPrimary: colors.onPrimary,
			background: colors.background,
			surface: colors.card,
			surfaceVariant: colors.outline,
			onSurface: colors.text,
			onSurfaceVariant: colors.textSecondary,
			outline: colors.inputOutline,
			outlineVariant: colors.outline,
			error: colors.error,
			backdrop: colors.backdrop,
			elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.card])),
		},
	};
}

export function createNavigationTheme(colors, isDark) {
	return {
		...(isDark ? DarkTheme : DefaultTheme),
		colors: {
			primary: colors.accent,
			background: colors.background,
			card: colors.card,
			text: colors.text,
			border: colors.outline,
			notification: colors.destructive,
		},
	};
}
