import { useMemo, useRef } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "../../../components/layout/Card";
import { EDITABLE_FIELDS, EMPTY_SHEET } from "../../../domain/records";
import { normalizeSheet } from "../../../domain/sheet";
import { listMissingEvidence, listMissingSheetFields } from "../../../domain/submission";
import { useRecordForm } from "../../../hooks/inspection/useRecordForm";
import { pickFields } from "../../../utils/objects";
import { RecordFormGate } from "../RecordFormGate";
import { RecordFormScreen } from "../RecordFormScreen";
import { SheetFields } from "./SheetFields";
import { SheetMediaField } from "./SheetMediaField";

const MISSING_MESSAGES = {
	make: "Enter the make to submit",
	model: "Enter the model to submit",
	condition: "Choose the condition to submit",
};
const NO_MESSAGES = {};

function createSheetValues(sheet) {
	return pickFields(sheet ?? EMPTY_SHEET, EDITABLE_FIELDS.sheet);
}

function VehicleSheetForm({ report, highlightsMissing, ...screenProps }) {
	const editor = useRecordForm(
		{ type: "sheet", reportId: report.id },
		{ createValues: createSheetValues, successMessage: "Sheet saved" },
	);
	const { form } = editor;
	const missingSheetFields = useWatch({ control: form.control, compute: listMissingSheetFields });
	const missingFields = [...missingSheetFields, ...listMissingEvidence(report)];
	const highlightedFields = highlightsMissing ? missingFields : [];
	const highlightsPhotos = highlightedFields.includes("photos");
	const needsOnlyOffence = missingFields[0] === "offences";
	const missingMessages = useMemo(
		() => (highlightsMissing ? pickFields(MISSING_MESSAGES, missingSheetFields) : NO_MESSAGES),
		[highlightsMissing, missingSheetFields],
	);
	const isLaidOutRef = useRef(false);

	function focusFirstMissingField() {
		if (isLaidOutRef.current) return;
		isLaidOutRef.current = true;
		const [fieldName] = Object.keys(missingMessages);
		// The photos are at the top, so they are already in view.
		if (fieldName && !highlightsPhotos) form.setFocus(fieldName);
	}

	return (
		<RecordFormScreen
			report={report}
			editor={editor}
			saveLabel={needsOnlyOffence ? "Save and add offence" : "Save sheet"}
			nextRoute={needsOnlyOffence && { name: "Offence", params: { reportId: report.id } }}
			createPayload={normalizeSheet}
			missingFields={highlightedFields}
			onContentSizeChange={focusFirstMissingField}
			{...screenProps}
		>
			<Card>
				<SheetMediaField report={report} error={highlightsPhotos && "Add a photo to submit"} />
			</Card>
			<SheetFields form={form} missingMessages={missingMessages} />
		</RecordFormScreen>
	);
}

export function VehicleSheetScreen({ route }) {
	return <RecordFormGate as={VehicleSheetForm} title="Vehicle sheet" {...route.params} />;
}
