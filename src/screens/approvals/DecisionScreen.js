import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { IconButton } from "../../components/IconButton";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { EvidenceSections } from "../../components/reports/EvidenceSections";
import { HoldCallout } from "../../components/reports/HoldCallout";
import { ReportGate } from "../../components/reports/ReportGate";
import { SiteVisits } from "../../components/reports/SiteVisits";
import { useSession } from "../../context/SessionContext";
import { findDecisionBlocker } from "../../domain/approvals";
import { getNoticeState } from "../../domain/notice";
import { useDecideReport } from "../../hooks/reports/useReportWrites";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { DECISION_BLOCKER_MESSAGES, DECISION_OPTIONS } from "../../messages/approvals";
import { getErrorMessage } from "../../messages/errors";
import { STATUS_OPTIONS } from "../../messages/options";
import { CaseHeading } from "./CaseHeading";
import { DecisionButtons } from "./DecisionButtons";
import { DecisionFields } from "./DecisionFields";

const SUCCESS_MESSAGES = {
	approved: "Approved for collection",
	rejected: "Sent back to the agent",
};

/** Returns `{title, message}` when the evidence on screen is out of date, or null. */
function describeChange(report, shownReport) {
	if (report.status !== "submitted") {
		return {
			title: "This report no longer needs a decision",
			message: `Its status is now ${STATUS_OPTIONS[report.status].label}.`,
		};
	}
	if (report.version === shownReport.version) return null;
	return {
		title: "This report has changed",
		message: "Look at the latest details before you decide. Your note is kept.",
	};
}

function DecisionForm({ report, decision }) {
	const navigation = useNavigation();
	const { user } = useSession();
	// The evidence on screen, and so the version that is sent, changes only when the user asks.
	const [shownReport, setShownReport] = useState(report);
	const { isSaved, markSaved } = useLeaveAfterSave();
	const form = useForm({ defaultValues: { note: "", confirmRunningNotice: false } });
	const decide = useDecideReport(report.id, { successMessage: SUCCESS_MESSAGES[decision] });
	const isSubmitted = report.status === "submitted";
	const isBusy = decide.isRunning || isSaved;
	const change = isBusy ? null : describeChange(report, shownReport);
	// The server's clock determines whether the notice has ended.
	const isNoticeRunning =
		getNoticeState(shownReport) === "running" || decide.error?.code === "notice_running";

	const submit = form.handleSubmit(async (values) => {
		const { isSuccess } = await decide.run({ ...values, decision, version: shownReport.version });
		if (isSuccess) markSaved();
	});

	function showLatestReport() {
		form.resetField("confirmRunningNotice");
		setShownReport(report);
	}

	function changeDecision(newDecision) {
		form.clearErrors();
		navigation.setParams({ decision: newDecision });
	}

	function renderFooter() {
		if (change) {
			return (
				<>
					<Callout tone="warning" {...change} />
					{isSubmitted ? (
						<Button label="Show the latest details" icon="refresh" onPress={showLatestReport} />
					) : (
						<Button label="Go back" onPress={() => navigation.goBack()} />
					)}
				</>
			);
		}
		if (!decision) return <DecisionButtons report={shownReport} />;

		const blocker = findDecisionBlocker(shownReport, user, decision);
		const hasError = decide.error && decide.error.code !== "version_conflict";
		return (
			<>
				{blocker && <Callout tone="warning" message={DECISION_BLOCKER_MESSAGES[blocker]} />}
				{hasError && !blocker && <Callout tone="error" message={getErrorMessage(decide.error)} />}
				<OnlineButton
					label={`${DECISION_OPTIONS[decision].label} ${shownReport.sheet?.plate ?? "this vehicle"}`}
					variant={decision === "approved" ? "primary" : "destructive"}
					isDisabled={Boolean(blocker)}
					isLoading={isBusy}
					onPress={submit}
				/>
			</>
		);
	}

	// The key scrolls back to the top when the fields or new evidence appear there.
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
			offlineMessage="Offline. Decisions need a connection."
			footer={renderFooter()}
		>
			<Card>
				<CaseHeading report={shownReport} />
			</Card>
			{shownReport.hold && <HoldCallout hold={shownReport.hold} />}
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
			<DiscardGuard isActive={form.formState.isDirty && isSubmitted && !isSaved} />
		</Screen>
	);
}

/** Without a `decision` parameter it shows the evidence, and the buttons that choose one. */
export function DecisionScreen({ route }) {
	const { reportId, decision } = route.params;
	return (
		<ReportGate reportId={reportId} title="Review">
			{(report) => <DecisionForm key={reportId} report={report} decision={decision} />}
		</ReportGate>
	);
}
