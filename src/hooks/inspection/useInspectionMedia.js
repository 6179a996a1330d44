import { useWorkspace } from "../../context/SessionContext";
import { useMediaCapture } from "../media/useMediaCapture";
import { useAction } from "../useAction";

/** A `useMediaCapture` that queues each photo or video as an outbox item of its own. */
export function useInspectionCapture(reportId) {
	const { outbox } = useWorkspace();
	return useMediaCapture({
		onFile: (file) =>
			outbox.enqueue({
				type: "media",
				reportId,
				recordId: file.id,
				files: [{ ...file, purpose: "inspection" }],
			}),
	});
}

/** Returns an action whose `run(media)` removes a queued or an uploaded photo or video. */
export function useRemoveMedia() {
	const { outbox, sender } = useWorkspace();

	function removeMedia({ id, reportId }) {
		const upload = outbox
			.listReportItems(reportId)
			.find((item) => item.type === "media" && item.recordId === id);
		const isUnsent = upload?.attempts === 0 && sender.progress.get()[upload.id] === undefined;
		if (isUnsent || upload?.state === "failed") return outbox.discardItem(upload.id);
		// An attempted upload may have reached the server, so it completes and is then deleted.
		return outbox.enqueue({ type: "mediaRemoval", reportId, recordId: id });
	}

	return useAction(removeMedia, { successMessage: "Deleted", showsErrorToast: false });
}
