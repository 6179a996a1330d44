import { useNavigation } from "@react-navigation/native";

import { ListCard } from "../../../components/layout/ListCard";
import { Section } from "../../../components/layout/Section";
import { listPhotos } from "../../../domain/media";
import { findNewOffenceDraft } from "../../../domain/offence";
import { listMissingFields } from "../../../domain/submission";
import { useReportDrafts } from "../../../hooks/sync/useDrafts";
import { formatFieldValue } from "../../../messages/fields";
import { formatCount, joinParts } from "../../../messages/format";
import { OFFENCE_TYPE_OPTIONS } from "../../../messages/options";
import { formatVehicleName } from "../../../messages/vehicle";
import { ChecklistRow } from "./ChecklistRow";

function describeSheet(report) {
	const photoCount = listPhotos(report, "inspection").length;
	const photos = photoCount > 0 && formatCount(photoCount, "photo");
	return joinParts(formatVehicleName(report.sheet), photos) || "Make, model and photos";
}

function describeOffence({ type, conditions }) {
	return joinParts(
		OFFENCE_TYPE_OPTIONS[type].label,
		formatFieldValue("offence", "conditions", conditions),
	);
}

/** What submission needs, each row opening its form. */
export function InspectionChecklist({ report }) {
	const navigation = useNavigation();
	const drafts = useReportDrafts(report.id);
	const openForm = (routeName, params) =>
		navigation.navigate(routeName, { reportId: report.id, ...params });
	const getState = (savedState, type, recordId) =>
		drafts.some((draft) => draft.type === type && draft.recordId === recordId)
			? "draft"
			: savedState;

	const isSheetComplete = listMissingFields(report).every((field) => field === "offences");
	const hasOffence = report.offences.length > 0;
	const hasNewOffenceDraft = Boolean(findNewOffenceDraft(drafts, report));
	const newOffenceState = hasOffence ? undefined : "needed";
	const strokeCount = report.drawing?.strokes.length ?? 0;

	return (
		<Section title="Inspection">
			<ListCard>
				<ChecklistRow
					icon="car-outline"
					title="Vehicle sheet"
					subtitle={describeSheet(report)}
					state={getState(isSheetComplete ? "done" : "needed", "sheet")}
					onPress={() => openForm("VehicleSheet")}
				/>
				{report.offences.map((offence) => (
					<ChecklistRow
						key={offence.id}
						icon="document-text-outline"
						title="Offence"
						subtitle={describeOffence(offence)}
						state={getState("done", "offence", offence.id)}
						onPress={() => openForm("Offence", { offenceId: offence.id })}
					/>
				))}
				<ChecklistRow
					icon={hasOffence ? "add" : "document-text-outline"}
					tone={hasOffence ? "neutral" : "accent"}
					title={hasOffence ? "Add another offence" : "Offence"}
					subtitle={hasOffence ? undefined : "Not recorded yet"}
					state={hasNewOffenceDraft ? "draft" : newOffenceState}
					onPress={() => openForm("Offence")}
				/>
				<ChecklistRow
					icon="brush-outline"
					title="Damage drawing"
					subtitle={strokeCount > 0 ? formatCount(strokeCount, "mark") : "Not drawn yet"}
					state={getState(strokeCount > 0 ? "done" : "optional", "drawing")}
					onPress={() => openForm("Drawing")}
				/>
			</ListCard>
		</Section>
	);
}
