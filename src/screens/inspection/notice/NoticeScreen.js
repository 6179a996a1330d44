import { addDays } from "date-fns/addDays";
import { useForm } from "react-hook-form";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { FormDiscardGuard } from "../../../components/forms/FormDiscardGuard";
import { FormField } from "../../../components/forms/FormField";
import { PhotoField } from "../../../components/forms/PhotoField";
import { Card } from "../../../components/layout/Card";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Screen } from "../../../components/layout/Screen";
import { ReadOnlyCallout } from "../../../components/reports/ReadOnlyCallout";
import { ReportGate } from "../../../components/reports/ReportGate";
import { ReportSummary } from "../../../components/reports/ReportSummary";
import { useAvailableActions } from "../../../hooks/reports/useAvailableActions";
import { useEnqueue } from "../../../hooks/sync/useOutbox";
import { useArea } from "../../../hooks/useArea";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { formatCount, formatDate } from "../../../messages/format";
import { EarlierVisitCard } from "./EarlierVisitCard";

const TITLE = "Record a notice";

function NoticePeriodCard({ dayCount }) {
	const period =
		dayCount > 0
			? {
					title: `Ends ${formatDate(addDays(new Date(), dayCount))}`,
					subtitle: `The owner has ${formatCount(dayCount, "day")} to move the vehicle. It is then due for a recheck.`,
				}
			: { title: "No notice period", subtitle: "In this area the vehicle can be removed at once." };
	return (
		<ListCard>
			<ListRow icon="time-outline" tone="warning" {...period} />
		</ListCard>
	);
}

function NoticeForm({ report }) {
	const area = useArea();
	const canRecord = useAvailableActions(report).recordNotice;
	const { control, handleSubmit } = useForm({ defaultValues: { photo: null } });
	const enqueue = useEnqueue({ successMessage: "Notice recorded" });
	const { isSaved, markSaved } = useLeaveAfterSave();

	async function recordNotice({ photo }) {
		const { isSuccess } = await enqueue.run({
			type: "notice",
			reportId: report.id,
			payload: { photoId: photo.id, placedAt: new Date().toISOString() },
			files: [{ ...photo, purpose: "notice" }],
		});
		if (isSuccess) markSaved();
	}

	const footer = canRecord ? (
		<Button
			label="Save notice"
			isLoading={enqueue.isRunning}
			onPress={handleSubmit(recordNotice)}
		/>
	) : (
		<ReadOnlyCallout report={report} message="A notice can no longer be recorded." />
	);

	return (
		<Screen title={TITLE} footer={footer}>
			<Card>
				<ReportSummary report={report} />
			</Card>
			{report.notice && (
				<>
					<EarlierVisitCard report={report} />
					<Callout message="This vehicle already has a notice. A new one starts the period again." />
				</>
			)}
			<Card>
				<FormField
					as={PhotoField}
					control={control}
					name="photo"
					label="Photo of the notice"
					hint="Show the notice fixed to the vehicle."
					rules={{ required: "Add a photo of the notice on the vehicle" }}
				/>
			</Card>
			{area && <NoticePeriodCard dayCount={area.noticePeriodDays} />}
			<FormDiscardGuard control={control} isEnabled={!isSaved} />
		</Screen>
	);
}

export function NoticeScreen({ route }) {
	return (
		<ReportGate reportId={route.params.reportId} title={TITLE}>
			{(report) => <NoticeForm report={report} />}
		</ReportGate>
	);
}
