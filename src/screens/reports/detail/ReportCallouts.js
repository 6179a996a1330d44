import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Callout } from "../../../components/feedback/Callout";
import { HoldCallout } from "../../../components/reports/HoldCallout";
import { isAwaitingCollection, isRejected } from "../../../domain/statuses";
import { useReportOutboxItems } from "../../../hooks/sync/useOutbox";
import { formatDateTime, joinLines } from "../../../messages/format";
import {
	CLOSE_REASON_OPTIONS,
	COLLECTION_FAILURE_OPTIONS,
	STATUS_OPTIONS,
} from "../../../messages/options";

/** Announces a status change that the user did not make, while they are looking at the report. */
function StatusChangeCallout({ report: { id, status } }) {
	const isFocused = useIsFocused();
	const hasOwnChanges = useReportOutboxItems(id).length > 0;
	const [knownStatus, setKnownStatus] = useState(status);
	if (status === knownStatus) return null;

	// "Inspected" follows the user's own saves a moment later, and changes nothing on the screen.
	if (!isFocused || hasOwnChanges || (knownStatus === "new" && status === "inspected")) {
		setKnownStatus(status);
		return null;
	}
	const [from, to] = [knownStatus, status].map((name) => STATUS_OPTIONS[name].label);
	return <Callout icon="sync" message={`This report has changed from ${from} to ${to}.`} />;
}

function ClosureCallout({ report: { closure, duplicateOfId } }) {
	const navigation = useNavigation();
	const openMainReport = () => navigation.push("ReportDetail", { reportId: duplicateOfId });
	return (
		<Callout
			tone="neutral"
			icon="ban"
			title={`Closed: ${CLOSE_REASON_OPTIONS[closure.reasonCode].label}`}
			message={closure.note}
			action={duplicateOfId && { label: "Open the main report", onPress: openMainReport }}
		/>
	);
}

/** What the user has to know before anything else about the report. */
export function ReportCallouts({ report }) {
	const { approval, hold, closure, collection, collectionFailure } = report;
	return (
		<>
			<StatusChangeCallout report={report} />
			{isRejected(report) && (
				<Callout
					tone="error"
					icon="arrow-undo"
					title="Rejected by the approver"
					message={approval.note}
				/>
			)}
			{hold && <HoldCallout hold={hold} />}
			{collection?.isLate && (
				<Callout
					tone="warning"
					title="Collected after it left the operation"
					message="The crew was offline and hadn't seen the change. An approver should follow this up."
				/>
			)}
			{collectionFailure && isAwaitingCollection(report) && (
				<Callout
					tone="warning"
					title={`Could not collect: ${COLLECTION_FAILURE_OPTIONS[collectionFailure.reasonCode].label}`}
					message={joinLines(
						collectionFailure.note,
						`Last tried ${formatDateTime(collectionFailure.at)}.`,
					)}
				/>
			)}
			{closure && <ClosureCallout report={report} />}
		</>
	);
}
