import { ActionList } from "../../components/feedback/ActionList";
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

/** A sheet's content: the vehicle, then its `actions`. */
export function StopActions({ stop, actions }) {
	return (
		<>
			{stop.report && <ReportSummary report={stop.report} badge={<StopStateBadge stop={stop} />} />}
			<ActionList actions={actions} />
		</>
	);
}
