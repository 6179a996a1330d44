import { DrawingView } from "../../components/drawing/DrawingView";
import { Callout } from "../../components/feedback/Callout";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ReportGate } from "../../components/reports/ReportGate";
import { useSession } from "../../context/SessionContext";
import { isEvidenceEditable } from "../../domain/statuses";
import { useReportDrafts } from "../../hooks/useReportDrafts";
import { DRAWING_TITLE } from "../../messages/drawing";
import { STATUS_OPTIONS } from "../../messages/options";
import { DrawingEditor } from "./DrawingEditor";

function ReadOnlyDrawing({ report }) {
	const { drawing } = report;
	const hasDraft = useReportDrafts(report.id).some(({ type }) => type === "drawing");
	const status = STATUS_OPTIONS[report.status].label.toLowerCase();
	const draftNote = hasDraft ? " Your unsaved marks are under Sync in Settings." : "";
	return (
		<Screen title={DRAWING_TITLE}>
			{!isEvidenceEditable(report) && (
				<Callout
					icon="lock-closed-outline"
					title="The drawing can no longer be changed"
					message={`The report's status is now “${status}”.${draftNote}`}
				/>
			)}
			{drawing ? (
				<DrawingView vehicleType={drawing.vehicleType} strokes={drawing.strokes} />
			) : (
				<EmptyState
					icon="brush-outline"
					tone="neutral"
					title="No drawing"
					message="No damage drawing was saved for this vehicle."
				/>
			)}
		</Screen>
	);
}

export function DrawingScreen({ route }) {
	const { user } = useSession();
	return (
		<ReportGate reportId={route.params.reportId} title={DRAWING_TITLE}>
			{(report) =>
				user.role === "agent" && isEvidenceEditable(report) ? (
					<DrawingEditor report={report} />
				) : (
					<ReadOnlyDrawing report={report} />
				)
			}
		</ReportGate>
	);
}
