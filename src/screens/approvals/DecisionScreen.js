import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { FormDiscardGuard } from "../../components/forms/FormDiscardGuard";
import { IconButton } from "../../components/IconButton";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { EvidenceSections } from "../../components/reports/EvidenceSections";
import { ReportGate } from "../../components/reports/ReportGate";
import { SiteVisits } from "../../components/reports/SiteVisits";
import { hasSameEvidence } from "../../domain/approvals";
import { getNoticeState } from "../../domain/notice";
import { useNextCaseFinder } from "../../hooks/reports/useApprovals";
import { useDecideReport } from "../../hooks/reports/useReportWrites";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { DECISION_OFFLINE_MESSAGE, describeDecision } from "../../messages/approvals";
import { CaseHeading } from "./CaseHeading";
import { CaseHolds } from "./CaseHolds";
import { DecisionButtons } from "./DecisionButtons";
import { DecisionFields } from "./DecisionFields";
import { DecisionFooter } from "./DecisionFooter";
import { ReportChangeFooter } from "./ReportChangeFooter";

function DecisionForm({ report, decision, opensNextCase }) {
	const navigation = useNavigation();
	const findNextCase = useNextCaseFinder();
	const [nextRoute, setNextRoute] = useState(null);
	const { isSaved, markSaved } = useLeaveAfterSave(nextRoute);
	const form = useForm({ defaultValues: { note: "", confirmRunningNotice: false } });
	const decide = useDecideReport(report.id, { successMessage: describeDecision(report, decision) });
	const [sentVersion, setSentVersion] = useState(null);
	const isSaving = decide.isRunning || isSaved;

	// The evidence on screen, and so the version that is sent, changes only when the user asks.
	// A hold is not evidence: it appears and disappears at once.
	const [shownReport, setShownReport] = useState(report);
	if (report !== shownReport && hasSameEvidence(report, shownReport)) setShownReport(report);
	const isSubmitted = report.status === "submitted";
	const isOutdated = !isSubmitted || report.version !== shownReport.version;

	// The server's clock determines whether the notice has ended.
	const isNoticeRunning =
		getNoticeState(shownReport) === "running" || decide.error?.code === "notice_running";

	const submitDecision = form.handleSubmit(async (values) => {
		setSentVersion(shownReport.version);
		const { isSuccess } = await decide.run({ ...values, decision, version: shownReport.version });
		if (!isSuccess) return;
		const nextCase = opensNextCase && findNextCase(shownReport);
		if (nextCase)
			setNextRoute({ name: "Decision", params: { reportId: nextCase.id, opensNextCase } });
		markSaved();
	});

	function showLatestReport() {
		form.resetField("confirmRunningNotice");
		setShownReport(report);
	}

	function changeDecision(newDecision) {
		if (isSaving) return;
		form.clearErrors();
		navigation.setParams({ decision: newDecision });
	}

	function renderFooter() {
		if (isOutdated && !isSaving) {
			return <ReportChangeFooter report={report} onShowLatest={showLatestReport} />;
		}
		if (!decision) return <DecisionButtons report={shownReport} />;
		return (
			<DecisionFooter
				report={shownReport}
				decision={decision}
				error={sentVersion === shownReport.version ? decide.error : null}
				isSaving={isSaving}
				onSubmit={submitDecision}
			/>
		);
	}

	// The key scrolls back to the top when the fields, a hold or new evidence appear there.
	return (
		<Screen
			key={`${shownReport.version}:${Boolean(decision)}`}
			title={`Review ${report.referenceNumber}`}
			headerActions={
				<IconButton
					icon="document-text-outline"
					label="Full report"
					onPress={() =>
						navigation.navigate("ReportDetail", { reportId: report.id }, { pop: true })
					}
				/>
			}
			offlineMessage={DECISION_OFFLINE_MESSAGE}
			footer={renderFooter()}
		>
			<Card>
				<CaseHeading report={shownReport} />
			</Card>
			<CaseHolds report={shownReport} />
			{decision && (
				<DecisionFields
					control={form.control}
					decision={decision}
					runningNotice={isNoticeRunning ? shownReport.notice : null}
					onDecisionChange={changeDecision}
				/>
			)}
			<SiteVisits report={shownReport} />
			<EvidenceSections report={shownReport} />
			<FormDiscardGuard control={form.control} isEnabled={isSubmitted && !isSaved} />
		</Screen>
	);
}

/**
 * Without `decision` it shows the evidence, and the buttons that choose one. With `opensNextCase`,
 * a saved decision leads to the queue's next case.
 */
export function DecisionScreen({ route }) {
	const { reportId, decision, opensNextCase } = route.params;
	return (
		<ReportGate reportId={reportId} title="Review">
			{(report) => (
				<DecisionForm
					key={reportId}
					report={report}
					decision={decision}
					opensNextCase={opensNextCase}
				/>
			)}
		</ReportGate>
	);
}
