import { useNavigation } from "@react-navigation/native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { StatGrid, StatTile } from "../../components/StatTile";
import {
	createAgeFigure,
	createOpenFigure,
	createPeriodFigures,
	createStatusFigure,
} from "../../domain/insights";
import { describeAgeBand } from "../../messages/insights";
import { STATUS_OPTIONS } from "../../messages/options";
import { BarChart } from "./BarChart";
import { WeeklyCard } from "./WeeklyCard";

const AGE_BAND_TONES = ["accent", "accent", "warning", "error"];

function createStatusBar(item) {
	const { label, icon } = STATUS_OPTIONS[item.status];
	return { ...createStatusFigure(item), label, icon, tone: item.status, title: `${label} reports` };
}

function createAgeBar(band, index) {
	const label = describeAgeBand(band);
	return { ...createAgeFigure(band), label, tone: AGE_BAND_TONES[index], title: `Open ${label}` };
}

function MedianTile({ dayCount, ...props }) {
	if (dayCount === null) return <StatTile {...props} value="–" unit="none yet" />;
	return <StatTile {...props} value={dayCount} unit={dayCount === 1 ? "day" : "days"} />;
}

export function InsightsContent({ insights }) {
	const navigation = useNavigation();
	const { weeks } = insights;
	const openFigure = createOpenFigure(insights);
	const periodFigures = createPeriodFigures(weeks);
	const collectedLabel = `Collected in ${weeks.length} weeks`;
	const openList = ({ title, filter, count }) =>
		navigation.navigate("ReportList", { title, filter, count });

	if ([openFigure, ...Object.values(periodFigures)].every(({ count }) => count === 0)) {
		return (
			<EmptyState
				icon="stats-chart-outline"
				title="Nothing to chart yet"
				message="Figures appear here as soon as a vehicle is reported."
			>
				<Button label="Go to reports" onPress={() => navigation.navigate("Reports")} />
			</EmptyState>
		);
	}

	return (
		<>
			<StatGrid>
				<StatTile
					icon="flag"
					label="Open reports"
					value={openFigure.count}
					onPress={() => openList({ ...openFigure, title: "Open reports" })}
				/>
				<StatTile
					icon="checkmark-done"
					tone="collected"
					label={collectedLabel}
					value={periodFigures.collected.count}
					onPress={() => openList({ ...periodFigures.collected, title: collectedLabel })}
				/>
				<MedianTile
					icon="clipboard"
					tone="inspected"
					label="Median to inspection"
					dayCount={insights.medianDaysToInspection}
				/>
				<MedianTile
					icon="timer"
					tone="scheduled"
					label="Median to removal"
					dayCount={insights.medianDaysToRemoval}
				/>
			</StatGrid>
			<Section title="Open by status">
				<Card>
					<BarChart bars={insights.openByStatus.map(createStatusBar)} onOpen={openList} />
				</Card>
			</Section>
			<Section title="Open by age">
				<Card>
					<BarChart bars={insights.openByAge.map(createAgeBar)} onOpen={openList} />
				</Card>
			</Section>
			<Section
				title="Reports and outcomes per week"
				footnote={`Medians run from the first report, for vehicles inspected or collected in these ${weeks.length} weeks.`}
			>
				<WeeklyCard weeks={weeks} onOpen={openList} />
			</Section>
		</>
	);
}
