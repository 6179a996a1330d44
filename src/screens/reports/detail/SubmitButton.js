import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ModalSheet } from "../../../components/feedback/ModalSheet";
import { findEditRoute } from "../../../components/sync/editRoutes";
import { useAdapters } from "../../../context/ServicesContext";
import { listMissingFields } from "../../../domain/submission";
import { useReportDrafts } from "../../../hooks/sync/useDrafts";
import { useEnqueue } from "../../../hooks/sync/useOutbox";

const DRAFT_NAMES = {
	sheet: "the vehicle sheet",
	offence: "an offence",
	drawing: "the damage drawing",
};

/** Stays enabled on an incomplete report, and then leads to what is missing. */
export function SubmitButton({ report, style }) {
	const navigation = useNavigation();
	const { haptics } = useAdapters();
	const drafts = useReportDrafts(report.id).filter(({ type }) => type in DRAFT_NAMES);
	const enqueue = useEnqueue();
	const [isAskingAboutDrafts, setIsAskingAboutDrafts] = useState(false);
	const reportId = report.id;

	function showMissingFields(fields) {
		haptics.notifyError();
		if (fields[0] === "offences") {
			navigation.navigate("Offence", { reportId, missingFields: fields });
		} else {
			navigation.navigate("VehicleSheet", { reportId, highlightsMissing: true });
		}
	}

	function queueSubmission() {
		setIsAskingAboutDrafts(false);
		enqueue.run({ type: "submit", reportId });
	}

	function openDraft(draft) {
		setIsAskingAboutDrafts(false);
		const { name, params } = findEditRoute(draft, report);
		navigation.navigate(name, params);
	}

	function submitReport() {
		const missingFields = listMissingFields(report);
		if (missingFields.length > 0) showMissingFields(missingFields);
		else if (drafts.length > 0) setIsAskingAboutDrafts(true);
		else queueSubmission();
	}

	const formNames = [...new Set(drafts.map(({ type }) => DRAFT_NAMES[type]))].join(" and ");
	return (
		<>
			<Button
				label="Submit for approval"
				isLoading={enqueue.isRunning}
				onPress={submitReport}
				style={style}
			/>
			{isAskingAboutDrafts && drafts.length > 0 && (
				<ModalSheet title="You have unsaved changes" onClose={() => setIsAskingAboutDrafts(false)}>
					<AppText color="textSecondary">
						The approver won’t see your changes to {formNames} unless you save them first.
					</AppText>
					<Button label="Review changes" onPress={() => openDraft(drafts[0])} />
					<Button label="Submit without them" variant="secondary" onPress={queueSubmission} />
				</ModalSheet>
			)}
		</>
	);
}
