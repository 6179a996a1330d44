import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext";
import { useSession } from "../../context/SessionContext";
import { spacing } from "../../theme/metrics";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { ScreenScrollView } from "./ScreenScrollView";
import { StackHeader } from "./StackHeader";

// A footer with one button. A screen without a footer shows its next control in this space.
const MIN_FOOTER_HEIGHT = 80;

/**
 * The frame of every screen: header, offline banner, content, and a footer above the keyboard.
 * Pass `title` and `headerActions` for a pushed screen, or a whole `header`.
 * `isScrollable={false}` is for content that scrolls itself, such as a list or a map.
 */
export function Screen({
	title,
	headerActions,
	header = <StackHeader title={title} actions={headerActions} />,
	footer,
	isScrollable = true,
	offlineMessage,
	children,
	...scrollProps
}) {
	const { colors } = useAppearance();
	const { user } = useSession();
	const insets = useSafeAreaInsets();
	const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
	const bottomInset = isInTab ? 0 : insets.bottom;
	const [footerHeight, setFooterHeight] = useState(MIN_FOOTER_HEIGHT);
	const footerSurface = {
		backgroundColor: colors.card,
		borderColor: colors.outline,
		paddingBottom: bottomInset + spacing.md,
	};

	function measureFooter({ nativeEvent }) {
		setFooterHeight(Math.max(nativeEvent.layout.height - bottomInset, MIN_FOOTER_HEIGHT));
	}

	return (
		<View style={[styles.fill, { backgroundColor: colors.background }]}>
			{header}
			{user?.areaId && <OfflineBanner message={offlineMessage} />}
			<View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
				{isScrollable ? (
					<ScreenScrollView footerHeight={footerHeight} {...scrollProps}>
						{children}
					</ScreenScrollView>
				) : (
					children
				)}
			</View>
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottomInset }}>
					<View onLayout={measureFooter} style={[styles.footer, footerSurface]}>
						{footer}
					</View>
				</KeyboardStickyView>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	footer: {
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingTop: spacing.md,
		borderTopWidth: 1,
	},
});
