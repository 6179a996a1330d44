import { useState } from "react";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { ModalSheet } from "../../../components/feedback/ModalSheet";
import { QueryContent } from "../../../components/feedback/QueryContent";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { Screen } from "../../../components/layout/Screen";
import { serializeRings } from "../../../domain/boundary";
import { listRings } from "../../../domain/geo";
import { usePreviewBoundary, useUpdateArea } from "../../../hooks/admin/useAreaWrites";
import { useBoundaryEditor } from "../../../hooks/admin/useBoundaryEditor";
import { useExactArea } from "../../../hooks/admin/useExactArea";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import {
	BOUNDARY_ERROR_MESSAGES,
	describeBlockingReports,
	describeHiddenReports,
} from "../../../messages/area";
import { BoundaryEditorLayout } from "./BoundaryEditorLayout";

function ReviewSheet({ review, onClose, ...confirmProps }) {
	if (review.blockingCount > 0) {
		return (
			<ModalSheet title="This boundary can't be saved" onClose={onClose}>
				<Callout tone="error" message={describeBlockingReports(review.blockingCount)} />
				<Button label="Keep editing" onPress={onClose} />
			</ModalSheet>
		);
	}
	return (
		<ConfirmSheet
			title="Save this boundary?"
			confirmLabel="Save boundary"
			cancelLabel="Keep editing"
			errorMessages={BOUNDARY_ERROR_MESSAGES}
			onClose={onClose}
			{...confirmProps}
		>
			<Callout
				tone={review.hiddenCount > 0 ? "warning" : "success"}
				message={describeHiddenReports(review.hiddenCount)}
			/>
		</ConfirmSheet>
	);
}

function BoundaryEditor({ area }) {
	const editor = useBoundaryEditor(listRings(area));
	const preview = usePreviewBoundary();
	const update = useUpdateArea(area, { successMessage: "Boundary saved" });
	const [review, setReview] = useState(null);
	const { isSaved, markSaved } = useLeaveAfterSave();

	async function reviewBoundary() {
		const boundary = serializeRings(editor.rings);
		const { isSuccess, result, error } = await preview.run(boundary);
		editor.setError(error);
		if (isSuccess) setReview({ ...result, boundary });
	}

	async function saveBoundary() {
		const { isSuccess, error } = await update.run(review.boundary);
		setReview((current) => (isSuccess || !current ? null : { ...current, error }));
		if (isSuccess) markSaved();
	}

	return (
		<BoundaryEditorLayout
			title="Boundary"
			editor={editor}
			submitProps={{ label: "Review", isLoading: preview.isRunning, onPress: reviewBoundary }}
		>
			{review && (
				<ReviewSheet
					review={review}
					error={review.error}
					isLoading={update.isRunning}
					onConfirm={saveBoundary}
					onClose={() => setReview(null)}
				/>
			)}
			<DiscardGuard isActive={editor.isDirty && !isSaved} />
		</BoundaryEditorLayout>
	);
}

export function BoundaryScreen() {
	const query = useExactArea();
	if (query.data) return <BoundaryEditor area={query.data} />;
	return (
		<Screen title="Boundary" offlineMessage="Offline">
			<QueryContent query={query} errorTitle="Couldn't load the boundary" />
		</Screen>
	);
}
