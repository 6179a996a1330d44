import { useRef } from "react";

import { useAppearance } from "../../context/AppearanceContext";
import { useViewfinder } from "../../hooks/media/useViewfinder";
import { AppModal } from "../feedback/AppModal";
import { CameraView } from "./CameraView";

/** The full-screen camera, shown while mounted. `capture` comes from `useMediaCapture`. */
export function CameraModal({ capture, onClose }) {
	const { colors } = useAppearance();
	const viewfinderRef = useRef(null);
	const viewfinder = useViewfinder(viewfinderRef, capture);

	// Unmounting the viewfinder discards a photo that is being taken.
	function handleBack() {
		if (viewfinder.status === "recording") viewfinder.stopRecording();
		else if (viewfinder.status !== "shooting") onClose();
	}

	return (
		<AppModal
			label="Camera view"
			onClose={handleBack}
			style={{ backgroundColor: colors.mediaBackground }}
		>
			<CameraView
				viewfinder={viewfinder}
				viewfinderRef={viewfinderRef}
				capture={capture}
				onClose={onClose}
			/>
		</AppModal>
	);
}
