import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";

const DEFAULT_ICONS = { error: "alert-circle", warning: "warning", success: "checkmark-circle" };

/** A tinted message inside a screen. `action` is the props of its button. */
export function Callout({ tone = "accent", icon, title, message, action }) {
	const { fill, outline } = useAppearance().colors.tones[tone];
	useAnnouncement(tone === "error" && [title, message].filter(Boolean).join(". "));
	return (
		<View
			role={tone === "error" ? "alert" : undefined}
			style={[styles.callout, { backgroundColor: fill, borderColor: outline }]}
		>
			<Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information-circle"} tone={tone} />
			<View style={styles.content}>
				{title ? (
					<AppText variant="rowTitle" tone={tone}>
						{title}
					</AppText>
				) : null}
				{message ? <AppText variant={title ? "secondary" : "body"}>{message}</AppText> : null}
				{action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	callout: {
		flexDirection: "row",
		gap: spacing.md - 2,
		padding: spacing.md,
		borderRadius: radii.button,
		borderWidth: 1,
	},
	content: { flex: 1, gap: spacing.xs },
	action: { marginTop: spacing.xs },
});
