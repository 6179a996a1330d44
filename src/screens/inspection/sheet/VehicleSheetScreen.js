import { useRef } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "../../../components/layout/Card";
import { EDITABLE_FIELDS, EMPTY_SHEET } from "../../../domain/records";
import { normalizeSheet } from "../../../domain/sheet";
import { listMissingFields } from "../../../domain/submission";
import { useRecordForm } from "../../../hooks/inspection/useRecordForm";
import { pickFields } from "../../../utils/objects";
import { RecordFormGate } from "../RecordFormGate";
import { RecordFormScreen } from "../RecordFormScreen";
import { SheetFields } from "./SheetFields";
import { SheetMediaField } from "./SheetMediaField";

// In display order.
const MISSING_MESSAGES = {
	photos: "Add a photo to submit",
	make: "Enter the make to submit",
	model: "Enter the model to submit",
	condition: "Choose the condition to submit",
};

function createSheetValues(sheet) {
	return pickFields(sheet ?? EMPTY_SHEET, EDITABLE_FIELDS.sheet);
}

function getMissingMessages(missingFields) {
	const fieldNames = Object.keys(MISSING_MESSAGES).filter((name) => missingFields.includes(name));
	return pickFields(MISSING_MESSAGES, fieldNames);
}

function VehicleSheetForm({ report, highlightsMissing, ...screenProps }) {
	const editor = useRecordForm(
		{ type: "sheet", reportId: report.id },
		{ createValues: createSheetValues, successMessage: "Sheet saved" },
	);
	const { form } = editor;
	const values = useWatch({ control: form.control, disabled: !highlightsMissing });
	const missingFields = highlightsMissing ? listMissingFields({ ...report, sheet: values }) : [];
	const missingMessages = getMissingMessages(missingFields);
	const isLaidOutRef = useRef(false);

	function focusFirstMissingField() {
		if (isLaidOutRef.current) return;
		isLaidOutRef.current = true;
		const [fieldName] = Object.keys(missingMessages);
		// The photos are at the top, so they are already in view.
		if (fieldName && fieldName !== "photos") form.setFocus(fieldName);
	}

	return (
		<RecordFormScreen
			report={report}
			editor={editor}
			saveLabel="Save sheet"
			createPayload={normalizeSheet}
			missingFields={missingFields}
			onContentSizeChange={focusFirstMissingField}
			{...screenProps}
		>
			<Card>
				<SheetMediaField report={report} error={missingMessages.photos} />
			</Card>
			<SheetFields form={form} missingMessages={missingMessages} />
		</RecordFormScreen>
	);
}

export function VehicleSheetScreen({ route }) {
	return <RecordFormGate as={VehicleSheetForm} title="Vehicle sheet" {...route.params} />;
}
