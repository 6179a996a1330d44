import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { useReports } from "./useReports";

/** As `useReports`, but constant while the screen is covered, so a save elsewhere does no work here. */
export function useFocusedReports() {
	const reports = useReports();
	const isFocused = useIsFocused();
	const [focusedReports, setFocusedReports] = useState(reports);
	if (isFocused && focusedReports !== reports) setFocusedReports(reports);
	return isFocused ? reports : focusedReports;
}
