import { EvidenceScreen } from "./EvidenceScreen";
import { NoticeScreen } from "./notice/NoticeScreen";
import { RecheckScreen } from "./notice/RecheckScreen";
import { OffenceScreen } from "./offence/OffenceScreen";
import { VehicleSheetScreen } from "./sheet/VehicleSheetScreen";
import { MediaViewerScreen } from "./viewer/MediaViewerScreen";

export const INSPECTION_ROUTES = {
	VehicleSheet: VehicleSheetScreen,
	Offence: OffenceScreen,
	Notice: NoticeScreen,
	Recheck: RecheckScreen,
	MediaViewer: MediaViewerScreen,
	Evidence: EvidenceScreen,
};
