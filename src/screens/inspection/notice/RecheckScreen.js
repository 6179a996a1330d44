import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { PhotoField } from "../../../components/forms/PhotoField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Card } from "../../../components/layout/Card";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Screen } from "../../../components/layout/Screen";
import { ReadOnlyCallout } from "../../../components/reports/ReadOnlyCallout";
import { ReportGate } from "../../../components/reports/ReportGate";
import { ReportSummary } from "../../../components/reports/ReportSummary";
import { hasEvidence } from "../../../domain/submission";
import { useAvailableActions } from "../../../hooks/reports/useAvailableActions";
import { useEnqueue } from "../../../hooks/sync/useOutbox";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { identifyVehicle } from "../../../messages/vehicle";
import { EarlierVisitCard } from "./EarlierVisitCard";

const TITLE = "Recheck";

function CloseAsMovedSheet({ report, onClosed, onCancel }) {
	const enqueue = useEnqueue({ successMessage: "Recorded as moved", showsErrorToast: false });

	async function closeReport() {
		const payload = { reasonCode: "moved_by_owner", note: "" };
		const { isSuccess } = await enqueue.run({ type: "close", reportId: report.id, payload });
		if (isSuccess) onClosed();
	}

	return (
		<ConfirmSheet
			title="Close this report?"
			message={`${identifyVehicle(report)} will be recorded as moved by its owner. This can't be undone.`}
			confirmLabel="Close as moved"
			isDestructive
			isLoading={enqueue.isRunning}
			error={enqueue.error}
			onConfirm={closeReport}
			onClose={onCancel}
		/>
	);
}

function RecheckForm({ report }) {
	const navigation = useNavigation();
	const canRecord = useAvailableActions(report).recordNotice;
	const [photo, setPhoto] = useState(null);
	const [isConfirmingClose, setIsConfirmingClose] = useState(false);
	const enqueue = useEnqueue({ successMessage: "Recheck recorded" });
	const { isSaved, markSaved } = useLeaveAfterSave();

	async function recordStillThere() {
		const { isSuccess } = await enqueue.run({
			type: "reinspection",
			reportId: report.id,
			payload: { observedAt: new Date().toISOString(), photoId: photo?.id ?? null },
			files: photo ? [{ ...photo, purpose: "reinspection" }] : [],
		});
		if (isSuccess) markSaved();
	}

	const footer = canRecord ? (
		<ButtonRow>
			<Button label="It has moved" variant="secondary" onPress={() => setIsConfirmingClose(true)} />
			<Button label="Still there" isLoading={enqueue.isRunning} onPress={recordStillThere} />
		</ButtonRow>
	) : (
		<ReadOnlyCallout report={report} message="It no longer needs a recheck." />
	);

	return (
		<Screen title={TITLE} footer={footer}>
			<Card>
				<ReportSummary report={report} />
			</Card>
			<EarlierVisitCard report={report} />
			<Card>
				<PhotoField
					label="Today (optional)"
					hint="If it is still there, take a photo from the same spot."
					value={photo}
					onChange={setPhoto}
				/>
			</Card>
			{hasEvidence(report) && (
				<ListCard>
					<ListRow
						icon="albums-outline"
						title="Compare with the inspection"
						subtitle="Photos, details and damage"
						onPress={() => navigation.navigate("Evidence", { reportId: report.id })}
					/>
				</ListCard>
			)}
			{isConfirmingClose && (
				<CloseAsMovedSheet
					report={report}
					onClosed={markSaved}
					onCancel={() => setIsConfirmingClose(false)}
				/>
			)}
			<DiscardGuard isActive={photo !== null && !isSaved} />
		</Screen>
	);
}

export function RecheckScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <RecheckForm report={report} />}
		</ReportGate>
	);
}
