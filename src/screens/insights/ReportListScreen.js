import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryContent } from "../../components/feedback/QueryContent";
import { SkeletonList } from "../../components/feedback/SkeletonList";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { ReportCard } from "../../components/reports/ReportCard";
import { useFilteredReports } from "../../hooks/reports/useInsights";
import { getErrorMessage } from "../../messages/errors";
import { formatCount } from "../../messages/format";
import { spacing } from "../../theme/metrics";

function ListFooter({ query }) {
	if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
	if (!query.isFetchNextPageError) return null;
	return (
		<Callout
			tone="error"
			title="Couldn't load more"
			message={getErrorMessage(query.error)}
			action={{ label: "Retry", onPress: () => query.fetchNextPage() }}
		/>
	);
}

/** The reports behind a figure. `count` is that figure, shown until every page has loaded. */
export function ReportListScreen({ navigation, route }) {
	const { title, filter, count } = route.params;
	const query = useFilteredReports(filter);
	const reports = query.data ?? [];
	const openReport = useCallback(
		(report) => navigation.navigate("ReportDetail", { reportId: report.id }),
		[navigation],
	);

	function loadNextPage() {
		if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
	}

	if (reports.length === 0) {
		return (
			<Screen title={title} offlineMessage="Offline">
				<QueryContent query={query} errorTitle="Couldn't load these reports">
					{() => (
						<EmptyState
							icon="car-outline"
							title="No reports here now"
							message="These reports have moved on since the figures were loaded."
						>
							<Button label="Back to Insights" onPress={navigation.goBack} />
						</EmptyState>
					)}
				</QueryContent>
			</Screen>
		);
	}

	return (
		<Screen title={title} offlineMessage="Offline. This may be out of date." isScrollable={false}>
			<FlashList
				data={reports}
				keyExtractor={(report) => report.id}
				renderItem={({ item }) => (
					<View style={styles.row}>
						<ReportCard report={item} onPress={openReport} />
					</View>
				)}
				onEndReached={loadNextPage}
				contentContainerStyle={styles.content}
				ListHeaderComponent={
					<View style={styles.row}>
						<Section title={formatCount(query.hasNextPage ? count : reports.length, "report")} />
					</View>
				}
				ListFooterComponent={<ListFooter query={query} />}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
	row: { paddingBottom: spacing.md - 2 },
});
