import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Row } from "../../components/layout/Row";
import { Touchable } from "../../components/Touchable";
import { useAppearance } from "../../context/AppearanceContext";
import { countOutcomes } from "../../domain/insights";
import { formatWeek, formatWeekStart } from "../../messages/insights";
import { spacing } from "../../theme/metrics";

const PLOT_HEIGHT = 132;

/** `counts` maps tones to counts, from the top of the stack down. */
function StackedBar({ counts, maxCount }) {
	const { colors } = useAppearance();
	return (
		<View style={styles.stack}>
			{Object.entries(counts).map(([tone, count]) => (
				<View
					key={tone}
					style={{
						height: (PLOT_HEIGHT * count) / maxCount,
						backgroundColor: colors.tones[tone].text,
					}}
				/>
			))}
		</View>
	);
}

function AxisLabel({ children, style }) {
	return (
		<AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2} style={style}>
			{children}
		</AppText>
	);
}

/** For each week, the reports received beside a stack of the outcomes. */
export function WeekColumns({ weeks, selectedIndex, onSelect }) {
	const { colors } = useAppearance();
	const counts = weeks.flatMap((week) => [week.reportedCount, countOutcomes(week)]);
	// An even maximum puts the middle grid line on a whole number.
	const maxCount = 2 * Math.ceil(Math.max(1, ...counts) / 2);
	const ticks = [maxCount, maxCount / 2, 0];

	return (
		<View style={styles.chart}>
			<View aria-hidden style={styles.axis}>
				{ticks.map((tick) => (
					<AxisLabel key={tick}>{tick}</AxisLabel>
				))}
			</View>
			<View style={styles.plot}>
				<View style={styles.grid}>
					{ticks.map((tick) => (
						<View key={tick} style={[styles.gridLine, { backgroundColor: colors.outline }]} />
					))}
				</View>
				<View role="radiogroup" aria-label="Week" style={styles.columns}>
					{weeks.map((week, index) => (
						<Touchable
							key={week.startDate}
							role="radio"
							aria-checked={index === selectedIndex}
							aria-label={`${formatWeek(week)}: ${week.reportedCount} reported, ${countOutcomes(week)} ended`}
							onPress={() => onSelect(index)}
							style={[
								styles.column,
								index === selectedIndex && { backgroundColor: colors.tones.accent.fill },
							]}
						>
							<StackedBar counts={{ accent: week.reportedCount }} maxCount={maxCount} />
							<StackedBar
								counts={{
									closed_invalid: week.closedInvalidCount,
									not_found: week.notFoundCount,
									collected: week.collectedCount,
								}}
								maxCount={maxCount}
							/>
						</Touchable>
					))}
				</View>
				<Row aria-hidden isSpread>
					<AxisLabel>{formatWeekStart(weeks[0])}</AxisLabel>
					<AxisLabel>{formatWeekStart(weeks[Math.floor(weeks.length / 2)])}</AxisLabel>
					<AxisLabel>This week</AxisLabel>
				</Row>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	chart: { flexDirection: "row", gap: spacing.sm },
	axis: {
		height: PLOT_HEIGHT + 2 * spacing.sm,
		alignItems: "flex-end",
		justifyContent: "space-between",
	},
	plot: { flex: 1, gap: spacing.xs },
	grid: {
		position: "absolute",
		top: spacing.sm,
		width: "100%",
		height: PLOT_HEIGHT + 1,
		justifyContent: "space-between",
	},
	gridLine: { height: 1 },
	columns: { flexDirection: "row", height: PLOT_HEIGHT + 2 * spacing.sm },
	column: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "center",
		gap: 2,
		paddingBottom: spacing.sm,
		borderRadius: spacing.sm,
	},
	stack: { width: "30%", borderTopLeftRadius: 3, borderTopRightRadius: 3, overflow: "hidden" },
});
