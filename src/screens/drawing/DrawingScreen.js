import { useState } from "react";

import { DrawingView } from "../../components/drawing/DrawingView";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ReportGate } from "../../components/reports/ReportGate";
import { isEvidenceEditable } from "../../domain/statuses";
import { useAvailableActions } from "../../hooks/useAvailableActions";
import { useReportDrafts } from "../../hooks/useDrafts";
import { useReportOutboxItems } from "../../hooks/useOutbox";
import { DRAWING_TITLE } from "../../messages/drawing";
import { ReadOnlyCallout } from "../inspection/ReadOnlyCallout";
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
	const { edit } = useAvailableActions(report);
	const items = useReportOutboxItems(report.id);
	// A refused drawing stays editable although a submission is queued, because that waits for it.
	const [wasEditableOnOpen] = useState(
		() => edit || items.some(({ type, state }) => type === "drawing" && state === "failed"),
	);
	const canEdit = edit || (wasEditableOnOpen && isEvidenceEditable(report));
	return canEdit ? <DrawingEditor report={report} /> : <ReadOnlyDrawing report={report} />;
}

export function DrawingScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={DRAWING_TITLE}>
			{(report) => <ReportDrawing report={report} />}
		</ReportGate>
	);
}
