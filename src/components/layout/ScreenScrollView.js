import { createContext, useCallback, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "../../theme/metrics";

// Room below the caret for a field's padding and its error.
const FIELD_CLEARANCE = 52;

const ScrollToViewContext = createContext(null);

/** Returns a function that scrolls a view of the enclosing screen to the top, or null. */
export function useScrollToView() {
	return useContext(ScrollToViewContext);
}

/**
 * `ref`, if given, is a ref object or an animated ref.
 * `footerHeight` is the height that a footer covers above the keyboard.
 */
export function ScreenScrollView({ ref, footerHeight = 0, contentStyle, children, ...props }) {
	const ownRef = useRef(null);
	const scrollViewRef = ref ?? ownRef;
	const contentRef = useRef(null);

	const scrollToView = useCallback(
		(view) => {
			view.measureLayout(contentRef.current, (x, y) =>
				scrollViewRef.current?.scrollTo({ y: Math.max(y - spacing.xl, 0) }),
			);
		},
		[scrollViewRef],
	);

	return (
		<KeyboardAwareScrollView
			ref={scrollViewRef}
			bottomOffset={footerHeight + FIELD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.container}
			{...props}
		>
			<View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
				<ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
			</View>
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
