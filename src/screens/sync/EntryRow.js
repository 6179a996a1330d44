import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Touchable } from "../../components/Touchable";
import { useAppearance } from "../../context/AppearanceContext";
import { describeItem } from "../../messages/outbox";
import { radii, spacing } from "../../theme/metrics";
import { EnteredValues } from "./EnteredValues";

function UploadProgress({ progress }) {
	const { colors } = useAppearance();
	const percent = Math.round(progress * 100);
	return (
		<View
			role="progressbar"
			aria-label="Upload"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, { backgroundColor: colors.tones.accent.fill }]}
		>
			<View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
		</View>
	);
}

/**
 * An outbox item or a draft, which expands to its values and `actions`. `status` is
 * `{label, tone, reason?, progress?}`. One that `needsAttention` shows its actions at all times.
 */
export function EntryRow({ entry, status, needsAttention, actions }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const { label, icon } = describeItem(entry);
	const isUploading = status.progress !== undefined;
	const hasBody = isExpanded || needsAttention || isUploading || Boolean(status.reason);

	return (
		<View>
			<Touchable
				aria-label={`${label}, ${status.label}`}
				accessibilityHint="Shows what you entered"
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
				style={styles.summary}
			>
				<IconTile icon={icon} tone={status.tone} />
				<View style={styles.titles}>
					<AppText variant="rowTitle">{label}</AppText>
					<AppText variant="secondaryStrong" tone={status.tone}>
						{status.label}
					</AppText>
				</View>
				<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
			</Touchable>
			{hasBody && (
				<View style={styles.body}>
					{isUploading && <UploadProgress progress={status.progress} />}
					{status.reason ? <AppText variant="secondary">{status.reason}</AppText> : null}
					{isExpanded && <EnteredValues entry={entry} />}
					{(isExpanded || needsAttention) && actions}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
	},
	titles: { flex: 1, gap: 1 },
	body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
	track: { height: 6, borderRadius: radii.pill, overflow: "hidden" },
	bar: { height: "100%", borderRadius: radii.pill },
});
