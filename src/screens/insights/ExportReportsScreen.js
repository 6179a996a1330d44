import { max as getLatestDate } from "date-fns/max";
import { min as getEarliestDate } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { Callout } from "../../components/feedback/Callout";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { Card } from "../../components/layout/Card";
import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Row } from "../../components/layout/Row";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { createDateRanges } from "../../domain/insights";
import { serializeDate } from "../../domain/schedule";
import { useShareReportsCsv } from "../../hooks/reports/useInsights";
import { useAreaClock } from "../../hooks/useAreaClock";
import { getErrorMessage } from "../../messages/errors";
import { DATE_RANGE_LABELS } from "../../messages/insights";

export function ExportReportsScreen() {
	const today = parseISO(useAreaClock().date);
	const presets = createDateRanges(today);
	const [{ presetName, startDate, endDate }, setDateRange] = useState({
		...presets.last30Days,
		presetName: "last30Days",
	});
	const shareCsv = useShareReportsCsv();

	const footer = (
		<>
			{shareCsv.error && (
				<Callout tone="error" title="Couldn't export" message={getErrorMessage(shareCsv.error)} />
			)}
			<OnlineButton
				label="Share spreadsheet"
				icon="share-outline"
				offlineReason="Exporting needs a connection."
				isLoading={shareCsv.isRunning}
				onPress={() =>
					shareCsv.run({ startDate: serializeDate(startDate), endDate: serializeDate(endDate) })
				}
			/>
		</>
	);

	return (
		<Screen title="Export reports" offlineMessage="Offline" footer={footer}>
			<ListCard>
				<ListRow
					icon="grid-outline"
					tone="success"
					title="Spreadsheet (CSV)"
					subtitle="One row for each report, with its vehicle, dates and outcome."
				/>
			</ListCard>
			<Section title="Reported between" footnote="Both days are included.">
				<Card>
					<Row role="radiogroup" aria-label="Period" wraps style={styles.presets}>
						{Object.entries(presets).map(([name, dateRange]) => (
							<Chip
								key={name}
								label={DATE_RANGE_LABELS[name]}
								isSelected={name === presetName}
								onPress={() => setDateRange({ ...dateRange, presetName: name })}
							/>
						))}
					</Row>
					<DateTimeField
						mode="date"
						label="From"
						value={startDate}
						maximumDate={today}
						onChange={(date) =>
							setDateRange({ startDate: date, endDate: getLatestDate([date, endDate]) })
						}
					/>
					<DateTimeField
						mode="date"
						label="To"
						value={endDate}
						maximumDate={today}
						onChange={(date) =>
							setDateRange({ startDate: getEarliestDate([date, startDate]), endDate: date })
						}
					/>
				</Card>
			</Section>
		</Screen>
	);
}

const styles = StyleSheet.create({
	presets: { rowGap: 0 },
});
