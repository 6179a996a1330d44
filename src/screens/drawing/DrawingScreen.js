import { DrawingView } from "../../components/drawing/DrawingView";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ReadOnlyCallout } from "../../components/reports/ReadOnlyCallout";
import { ReportGate } from "../../components/reports/ReportGate";
import { findRefusedItem } from "../../domain/unsentWork";
import { useCanEditRecord } from "../../hooks/inspection/useCanEditRecord";
import { useReportDrafts } from "../../hooks/sync/useDrafts";
import { useReportOutboxItems } from "../../hooks/sync/useOutbox";
import { DRAWING_TITLE } from "../../messages/drawing";
import { DrawingEditor } from "./DrawingEditor";

function ReadOnlyDrawing({ report }) {
	const { drawing } = report;
	const hasDraft = useReportDrafts(report.id).some(({ type }) => type === "drawing");
	const draftNote = hasDraft ? " Your unsaved marks are under Sync in Settings." : "";
	return (
		<Screen title={DRAWING_TITLE}>
			<ReadOnlyCallout report={report} message={`The drawing can't be changed.${draftNote}`} />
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

function ReportDrawing({ report }) {
	const items = useReportOutboxItems(report.id);
	const refusedItem = findRefusedItem(items, { type: "drawing", reportId: report.id });
	const canEdit = useCanEditRecord(report, refusedItem !== null);
	return canEdit ? <DrawingEditor report={report} /> : <ReadOnlyDrawing report={report} />;
}

export function DrawingScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={DRAWING_TITLE}>
			{(report) => <ReportDrawing report={report} />}
		</ReportGate>
	);
}
