import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { useAppearance } from "../../context/AppearanceContext";
import { describeEvent } from "../../messages/history";
import { radii, spacing } from "../../theme/metrics";

function TimelineEvent({ event, time, isBrief, isLast }) {
	const { colors } = useAppearance();
	const { icon, tone, sentence, facts, quote } = describeEvent(event);
	return (
		<View accessible style={styles.event}>
			<View style={styles.rail}>
				<IconTile icon={icon} tone={tone} size={32} isRound />
				{!isLast && <View style={[styles.line, { backgroundColor: colors.outline }]} />}
			</View>
			<View style={[styles.text, !isLast && styles.textBeforeNext]}>
				<AppText variant="rowTitle">{sentence}</AppText>
				<AppText variant="secondary" color="textSecondary">
					{time}
				</AppText>
				{!isBrief && facts.length > 0 && (
					<AppText variant="secondary" style={styles.facts}>
						{facts.join("\n")}
					</AppText>
				)}
				{quote && (
					<View style={[styles.quote, { backgroundColor: colors.secondaryButton }]}>
						<AppText variant="secondary" numberOfLines={isBrief ? 3 : undefined}>
							{quote}
						</AppText>
					</View>
				)}
			</View>
		</View>
	);
}

/** History events in the given order. `isBrief` leaves out their facts. */
export function Timeline({ events, formatInstant, isBrief }) {
	return (
		<View>
			{events.map((event, index) => (
				<TimelineEvent
					key={event.id}
					event={event}
					time={formatInstant(event.at)}
					isBrief={isBrief}
					isLast={index === events.length - 1}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	event: { flexDirection: "row", gap: spacing.md },
	rail: { alignItems: "center" },
	line: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: radii.pill },
	text: { flex: 1 },
	textBeforeNext: { paddingBottom: spacing.lg },
	facts: { marginTop: spacing.xs, lineHeight: 20 },
	quote: { marginTop: spacing.sm, padding: spacing.md - 2, borderRadius: radii.badge },
});
