import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";
import { useShareDocument } from "../useShareDocument";

/** Returns an action whose `run(report)` downloads the report's PDF and opens the share sheet. */
export function useShareCaseFile() {
	const { api } = useWorkspace();
	const shareDocument = useShareDocument();
	return useAction((report) =>
		shareDocument({
			fileName: `case-${report.referenceNumber}.pdf`,
			mimeType: "application/pdf",
			title: `Case file ${report.referenceNumber}`,
			download: (path) => api.insights.downloadCaseFile(report.id, path),
		}),
	);
}
