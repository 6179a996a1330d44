import { useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { IconButton } from "../../components/IconButton";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { LiveText } from "../../components/LiveText";
import { createPeriodFigures } from "../../domain/insights";
import { joinParts } from "../../messages/format";
import { formatWeek } from "../../messages/insights";
import { STATUS_OPTIONS } from "../../messages/options";
import { spacing } from "../../theme/metrics";
import { BarChart } from "./BarChart";
import { WeekColumns } from "./WeekColumns";

const REPORTED_SERIES = { label: "Reported", icon: "add-circle", tone: "accent" };

function listWeekBars(week) {
	return Object.entries(createPeriodFigures([week])).map(([name, figure]) => {
		const series = name === "reported" ? REPORTED_SERIES : { ...STATUS_OPTIONS[name], tone: name };
		return { ...series, ...figure, title: joinParts(series.label, formatWeek(week)) };
	});
}

/** The weekly chart. The selected week's bars are also its legend. */
export function WeeklyCard({ weeks, onOpen }) {
	const lastIndex = weeks.length - 1;
	const [selectedIndex, setSelectedIndex] = useState(lastIndex);
	return (
		<Card style={styles.card}>
			<WeekColumns weeks={weeks} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
			<Divider bold />
			<Row style={styles.stepper}>
				<IconButton
					icon="chevron-back"
					label="Previous week"
					color="accent"
					isDisabled={selectedIndex === 0}
					onPress={() => setSelectedIndex(selectedIndex - 1)}
				/>
				<LiveText
					text={formatWeek(weeks[selectedIndex])}
					variant="rowTitle"
					isCentered
					style={styles.week}
				/>
				<IconButton
					icon="chevron-forward"
					label="Next week"
					color="accent"
					isDisabled={selectedIndex === lastIndex}
					onPress={() => setSelectedIndex(selectedIndex + 1)}
				/>
			</Row>
			<BarChart bars={listWeekBars(weeks[selectedIndex])} onOpen={onOpen} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.sm },
	stepper: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
	week: { flex: 1 },
});
