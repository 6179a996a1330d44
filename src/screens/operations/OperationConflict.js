import { ConflictChoice } from "../../components/sync/ConflictChoice";
import { useReports } from "../../hooks/reports/useReports";
import { formatOperationDate, formatStopName } from "../../messages/operations";

export function OperationConflict({ conflict, isSaving, onSave }) {
	const reports = useReports();

	function formatStops(reportIds) {
		const names = reportIds.map((reportId) =>
			formatStopName(reports.find(({ id }) => id === reportId)),
		);
		return names.map((name, index) => `${index + 1}. ${name}`).join("\n");
	}

	const fields = [
		{ name: "date", label: "Date", format: formatOperationDate },
		{ name: "windowStart", label: "From", format: String },
		{ name: "windowEnd", label: "Until", format: String },
		{ name: "truckLabel", label: "Truck", format: String },
		{ name: "crewNote", label: "Crew note", format: (note) => note || null },
		{ name: "reportIds", label: "Stops", format: formatStops },
	];
	return (
		<ConflictChoice
			title="Edit operation"
			fields={fields}
			{...conflict}
			isSaving={isSaving}
			onSave={onSave}
		/>
	);
}
