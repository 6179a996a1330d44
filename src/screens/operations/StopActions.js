import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { moveId } from "../../domain/operations";
import { StopStateBadge } from "./StopStateBadge";

/** Returns the actions that reorder `reportIds` without dragging. */
export function buildMoveActions(reportIds, reportId, onReorder) {
	const index = reportIds.indexOf(reportId);
	const buildAction = (label, icon, offset) => ({
		label,
		icon,
		onPress: () => onReorder(moveId(reportIds, reportId, offset)),
	});
	return [
		index > 0 && buildAction("Move up", "arrow-up", -1),
		index >= 0 && index < reportIds.length - 1 && buildAction("Move down", "arrow-down", 1),
	].filter(Boolean);
}

/** A sheet's content: the vehicle, then each `{label, icon, tone?, disabledReason?, onPress}`. */
export function StopActions({ stop, actions }) {
	return (
		<>
			{stop.report && <ReportSummary report={stop.report} badge={<StopStateBadge stop={stop} />} />}
			<ListCard>
				{actions.map(({ label, disabledReason, ...action }) => (
					<ListRow
						key={label}
						title={label}
						subtitle={disabledReason}
						isDisabled={Boolean(disabledReason)}
						hasChevron={false}
						{...action}
					/>
				))}
			</ListCard>
		</>
	);
}
