import { useState } from "react";

import { CameraModal } from "../../../components/camera/CameraModal";
import { Field } from "../../../components/forms/Field";
import { CaptureTile } from "../../../components/media/CaptureTile";
import { renderMediaTiles } from "../../../components/media/MediaTile";
import { TileGrid } from "../../../components/media/TileGrid";
import { listInspectionMedia } from "../../../domain/media";
import { useAvailableActions } from "../../../hooks/useAvailableActions";
import { useInspectionCapture } from "../../../hooks/useInspectionMedia";

export function SheetMediaField({ report, error }) {
	const canEdit = useAvailableActions(report).edit;
	const capture = useInspectionCapture(report.id);
	const [isCameraOpen, setIsCameraOpen] = useState(false);
	const mediaList = listInspectionMedia(report);
	const hasError = Boolean(error);

	return (
		<Field
			label="Photos and videos"
			hint={mediaList.length === 0 && "Show the whole vehicle, its plate and any damage."}
			error={capture.errorMessage ?? error}
		>
			<TileGrid>
				{renderMediaTiles(mediaList)}
				{canEdit && (
					<CaptureTile source="camera" hasError={hasError} onPress={() => setIsCameraOpen(true)} />
				)}
				{canEdit && (
					<CaptureTile
						source="gallery"
						hasError={hasError}
						isBusy={capture.pendingCount > 0}
						onPress={capture.addFromGallery}
					/>
				)}
			</TileGrid>
			{isCameraOpen && canEdit && (
				<CameraModal capture={capture} onClose={() => setIsCameraOpen(false)} />
			)}
		</Field>
	);
}
