import { useState } from "react";

import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { canLinkDuplicate } from "../../domain/duplicates";
import { useAvailableActions } from "../../hooks/reports/useAvailableActions";
import { useRelatedReports } from "../../hooks/reports/useRelatedReports";
import { useEnqueue } from "../../hooks/sync/useOutbox";
import { formatDate } from "../../messages/format";
import { describeSeparation } from "../../messages/reports";
import { identifyVehicle } from "../../messages/vehicle";
import { RelatedReportCard } from "./RelatedReportCard";
import { RelatedReportList } from "./RelatedReportList";

function DuplicateConfirmation({ report, mainReport, onLinked, onClose }) {
	const enqueue = useEnqueue({ showsErrorToast: false });

	async function linkDuplicate() {
		const payload = { duplicateOfId: mainReport.id };
		const { isSuccess } = await enqueue.run({ type: "duplicate", reportId: report.id, payload });
		if (!isSuccess) return;
		onClose();
		onLinked?.();
	}

	const followUp = report.source === "public" ? " The resident gets its updates from now on." : "";
	return (
		<ConfirmSheet
			title="Close this report as a duplicate?"
			message={`${identifyVehicle(report)} will be handled under report ${mainReport.referenceNumber}.${followUp}`}
			confirmLabel="Close as duplicate"
			isDestructive
			isLoading={enqueue.isRunning}
			error={enqueue.error}
			onConfirm={linkDuplicate}
			onClose={onClose}
		/>
	);
}

/** Open reports that may be the same vehicle, and the plate's earlier cases. */
export function RelatedReports({ report, onLinked }) {
	const { samePlate, nearby, earlierCases } = useRelatedReports(report);
	const canClose = useAvailableActions(report).close;
	const [mainReport, setMainReport] = useState(null);

	const renderOpenReport = (other) => (
		<RelatedReportCard
			key={other.id}
			report={other}
			relation={samePlate.includes(other) ? "Same plate" : describeSeparation(report, other)}
		>
			{canClose && canLinkDuplicate(report, other) && (
				<Button
					label={`Close as a duplicate of ${other.referenceNumber}`}
					variant="text"
					isCompact
					onPress={() => setMainReport(other)}
				/>
			)}
		</RelatedReportCard>
	);

	return (
		<>
			<RelatedReportList
				title="Possibly the same vehicle"
				reports={[...samePlate, ...nearby]}
				renderReport={renderOpenReport}
			/>
			<RelatedReportList
				title="Earlier cases of this plate"
				reports={earlierCases}
				renderReport={(other) => (
					<RelatedReportCard key={other.id} report={other} relation={formatDate(other.endedAt)} />
				)}
			/>
			{mainReport && (
				<DuplicateConfirmation
					report={report}
					mainReport={mainReport}
					onLinked={onLinked}
					onClose={() => setMainReport(null)}
				/>
			)}
		</>
	);
}
