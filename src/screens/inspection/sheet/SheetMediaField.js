import { Field } from "../../../components/forms/Field";
import { CaptureButtons } from "../../../components/media/CaptureButtons";
import { MediaGrid } from "../../../components/media/MediaGrid";
import { listInspectionMedia } from "../../../domain/media";
import { useInspectionCapture } from "../../../hooks/inspection/useInspectionMedia";
import { useAvailableActions } from "../../../hooks/reports/useAvailableActions";

export function SheetMediaField({ report, error }) {
	const canEdit = useAvailableActions(report).edit;
	const capture = useInspectionCapture(report.id);
	const mediaList = listInspectionMedia(report);
	const hasMedia = mediaList.length > 0;

	return (
		<Field
			label="Photos and videos"
			hint={hasMedia ? undefined : "Show the whole vehicle, its plate and any damage."}
			error={capture.errorMessage ?? error}
		>
			{hasMedia && <MediaGrid mediaList={mediaList} columnCount={4} />}
			{canEdit && <CaptureButtons capture={capture} hasError={Boolean(error)} />}
		</Field>
	);
}
