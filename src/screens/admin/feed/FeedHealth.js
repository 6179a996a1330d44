import { Badge } from "../../../components/Badge";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Section } from "../../../components/layout/Section";
import { getFeedHealth } from "../../../domain/feed";
import { describeFeedFailure, SKIPPED_ROW_REASONS } from "../../../messages/feed";
import { formatCount, formatDateTime, joinLines } from "../../../messages/format";

function LastErrorRow({ feed }) {
	const { lastError } = feed;
	const isCurrent = getFeedHealth(feed) === "failing";
	return (
		<ListRow
			icon="alert-circle-outline"
			tone={isCurrent ? "error" : "neutral"}
			title={isCurrent ? "Last error" : "Earlier error"}
			subtitle={joinLines(formatDateTime(lastError.at), describeFeedFailure(lastError))}
		/>
	);
}

export function FeedHealth({ feed }) {
	const { lastSuccessAt, undeliveredUpdateCount, failedUpdateCount, skippedRows } = feed;
	return (
		<>
			<Section title="Activity">
				<ListCard>
					<ListRow
						icon="checkmark-circle-outline"
						tone={lastSuccessAt ? "success" : "neutral"}
						title="Last success"
						subtitle={lastSuccessAt ? formatDateTime(lastSuccessAt) : "None yet"}
					/>
					{feed.lastError && <LastErrorRow feed={feed} />}
					{feed.protocol !== "georeport" && (
						<ListRow
							icon="paper-plane-outline"
							tone={undeliveredUpdateCount > 0 ? "warning" : "success"}
							title="Updates for residents"
							subtitle={
								undeliveredUpdateCount > 0
									? `${formatCount(undeliveredUpdateCount, "update")} not delivered yet`
									: "None waiting"
							}
						/>
					)}
					{failedUpdateCount > 0 && (
						<ListRow
							icon="close-circle-outline"
							tone="error"
							title={`${formatCount(failedUpdateCount, "update")} refused`}
							subtitle="The public system may have deleted those reports."
						/>
					)}
				</ListCard>
			</Section>
			{skippedRows.length > 0 && (
				<Section title="Skipped reports" footnote="These are in the feed but not in Kerbline.">
					<ListCard>
						{skippedRows.map(({ reason, count }) => (
							<ListRow
								key={reason}
								title={SKIPPED_ROW_REASONS[reason]}
								trailing={<Badge label={formatCount(count, "report")} />}
							/>
						))}
					</ListCard>
				</Section>
			)}
		</>
	);
}
