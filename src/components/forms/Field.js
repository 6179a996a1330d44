import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { useScrollToView } from "../layout/ScreenScrollView";

/** A label, an input and its error. The ref's `focus` scrolls to it; react-hook-form calls that. */
export function Field({ ref, label, hint, error, style, children }) {
	const viewRef = useRef(null);
	const scrollToView = useScrollToView();
	// react-hook-form keeps the handle of a field that a form of several steps has unmounted.
	useImperativeHandle(ref, () => ({
		focus: () => viewRef.current && scrollToView?.(viewRef.current),
	}));
	useAnnouncement(error);

	return (
		<View ref={viewRef} collapsable={false} style={[styles.field, style]}>
			{label ? (
				<AppText variant="label" color="textSecondary">
					{label}
				</AppText>
			) : null}
			{children}
			{error ? (
				<AppText role="alert" variant="secondaryStrong" color="error">
					{error}
				</AppText>
			) : null}
			{hint && !error ? (
				<AppText variant="secondary" color="textSecondary">
					{hint}
				</AppText>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: spacing.sm - 2 },
});
