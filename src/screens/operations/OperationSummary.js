import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { formatDateTime } from "../../messages/format";
import { spacing } from "../../theme/metrics";

const TOTALS = [
	{ label: "Collected", states: ["collected"], tone: "collected" },
	{ label: "Not found", states: ["not_found"], tone: "not_found" },
	{
		label: "Left in place",
		states: ["collection_failed", "held", "removed", "cancelled"],
		tone: "warning",
	},
];

function describeEnding({ status, endedAt, queuedCount }) {
	if (status === "done") {
		const message = `Finished ${formatDateTime(endedAt)}`;
		return { title: "Operation done", message, icon: "checkmark-done", tone: "success" };
	}
	if (status === "cancelled") {
		const message = `Ended ${formatDateTime(endedAt)}. Recorded outcomes are kept.`;
		return { title: "Operation cancelled", message, icon: "ban", tone: "neutral" };
	}
	const message =
		queuedCount > 0
			? "The outcomes are saved on this phone and are sent as soon as there is a connection."
			: "The outcomes have been sent.";
	return { title: "Every stop is finished", message, icon: "cloud-upload", tone: "accent" };
}

export function OperationSummary({ operation }) {
	const { title, message, icon, tone } = describeEnding(operation);
	return (
		<Card>
			<View style={styles.ending}>
				<IconTile icon={icon} tone={tone} size={64} isRound />
				<AppText role="heading" variant="heading" isCentered>
					{title}
				</AppText>
				<AppText variant="secondary" color="textSecondary" isCentered>
					{message}
				</AppText>
			</View>
			<Divider bold />
			<Row style={styles.totals}>
				{TOTALS.map((total) => {
					const count = operation.stops.filter(({ state }) => total.states.includes(state)).length;
					return (
						<View key={total.label} accessible style={styles.total}>
							<AppText variant="title" tone={count > 0 ? total.tone : "neutral"}>
								{count}
							</AppText>
							<AppText variant="secondary" color="textSecondary" isCentered>
								{total.label}
							</AppText>
						</View>
					);
				})}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	ending: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xs },
	totals: { alignItems: "flex-start" },
	total: { flex: 1, alignItems: "center" },
});
