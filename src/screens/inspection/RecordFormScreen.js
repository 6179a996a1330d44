import { useState } from "react";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/layout/Screen";
import { ReadOnlyCallout } from "../../components/reports/ReadOnlyCallout";
import { useCanEditRecord } from "../../hooks/inspection/useCanEditRecord";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { getErrorMessage } from "../../messages/errors";
import { formatMissingFields } from "../../messages/reports";
import { DraftStatus } from "./DraftStatus";

/**
 * The frame of the sheet and offence forms. `editor` comes from `useRecordForm`.
 * `missingFields` lists what a blocked Submit still needs. `nextRoute` opens after the save.
 */
export function RecordFormScreen({
	report,
	editor,
	saveLabel,
	createPayload,
	onReopen,
	missingFields = [],
	nextRoute,
	children,
	...screenProps
}) {
	const { form, save, draftStatus, refusal } = editor;
	const canEdit = useCanEditRecord(report, refusal !== null);
	const { isSaved, markSaved } = useLeaveAfterSave(nextRoute);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	async function saveValues(values) {
		const { isSuccess } = await save.run(createPayload(values));
		if (isSuccess) markSaved();
	}

	async function discardDraft() {
		await editor.discardDraft();
		onReopen();
	}

	const headerActions = draftStatus !== "none" && (
		<>
			<DraftStatus status={draftStatus} />
			<IconButton
				icon="trash-outline"
				label="Discard draft"
				color="textSecondary"
				onPress={() => setIsConfirmingDiscard(true)}
			/>
		</>
	);
	const footer = canEdit ? (
		<Button label={saveLabel} isLoading={save.isRunning} onPress={form.handleSubmit(saveValues)} />
	) : (
		<ReadOnlyCallout
			report={report}
			message="Changes can't be saved. What you typed stays on this phone as a draft."
		/>
	);

	return (
		<Screen headerActions={headerActions} footer={footer} {...screenProps}>
			{refusal && (
				<Callout
					tone="error"
					title="Your last save was not accepted"
					message={getErrorMessage(refusal)}
				/>
			)}
			{missingFields.length > 0 && (
				<Callout tone="error" message={`To submit, add ${formatMissingFields(missingFields)}.`} />
			)}
			{children}
			{isConfirmingDiscard && (
				<ConfirmSheet
					title="Discard this draft?"
					message="What you typed since the last save will be lost. Photos and videos are kept."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					isDestructive
					onConfirm={discardDraft}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
			<DiscardGuard isActive={draftStatus === "failed" && !isSaved} />
		</Screen>
	);
}
