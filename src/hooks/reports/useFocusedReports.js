import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useWorkspace } from "../../context/SessionContext";

/** As `useReports`, but constant while the screen is covered, so a save elsewhere does no work here. */
export function useFocusedReports() {
	const { reportViews } = useWorkspace();
	const [reports, setReports] = useState(reportViews.listReports);

	useFocusEffect(
		useCallback(() => {
			const updateReports = () => setReports(reportViews.listReports());
			updateReports();
			return reportViews.subscribe(updateReports);
		}, [reportViews]),
	);

	return reports;
}
