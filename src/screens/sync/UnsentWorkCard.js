import { useNavigation } from "@react-navigation/native";

import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { useOperation } from "../../hooks/operations/useOperations";
import { useReport } from "../../hooks/reports/useReports";
import { joinParts } from "../../messages/format";
import { formatSchedule } from "../../messages/operations";
import { formatVehicleName } from "../../messages/vehicle";
import { DraftRow } from "./DraftRow";
import { OutboxItemRow } from "./OutboxItemRow";

const UNAVAILABLE_TEXT = "No longer available to you";

function VehicleHeading({ report, subject }) {
	const navigation = useNavigation();
	if (!report) {
		return (
			<ListRow
				title={subject?.address ?? "Report"}
				subtitle={joinParts(subject?.plate, subject?.referenceNumber, UNAVAILABLE_TEXT)}
			/>
		);
	}
	return (
		<ListRow
			title={report.address}
			subtitle={joinParts(
				report.sheet?.plate,
				formatVehicleName(report.sheet),
				report.referenceNumber,
			)}
			onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
		/>
	);
}

function OperationHeading({ operationId }) {
	const navigation = useNavigation();
	const operation = useOperation(operationId);
	if (!operation) return <ListRow title="Operation" subtitle={UNAVAILABLE_TEXT} />;
	return (
		<ListRow
			title={formatSchedule(operation)}
			subtitle={operation.truckLabel}
			onPress={() => navigation.navigate("OperationDetail", { operationId })}
		/>
	);
}

/** One group of `groupUnsentWork`, under the vehicle or the operation that it belongs to. */
export function UnsentWorkCard({ group, sendableIds }) {
	const report = useReport(group.reportId);
	return (
		<ListCard>
			{group.reportId ? (
				<VehicleHeading report={report} subject={group.subject} />
			) : (
				<OperationHeading operationId={group.operationId} />
			)}
			{group.items.map((item) => (
				<OutboxItemRow
					key={item.id}
					item={item}
					report={report}
					isBlocked={!sendableIds.has(item.id)}
				/>
			))}
			{group.drafts.map((draft) => (
				<DraftRow key={draft.id} draft={draft} report={report} />
			))}
		</ListCard>
	);
}
