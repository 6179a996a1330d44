import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { findRelatedReports } from "../../domain/duplicates";
import { useIsOnline } from "../sync/useSyncStatus";
import { useFocusedReports } from "./useFocusedReports";

/**
 * Returns `{samePlate, nearby, earlierCases}`. Every open report is on the phone, so only cases
 * that ended long ago need the server. Not for operators, whom the server refuses.
 */
export function useRelatedReports(report) {
	const { api } = useWorkspace();
	const reports = useFocusedReports();
	const isOnline = useIsOnline();
	const plate = report.sheet?.plate;
	const { data } = useQuery({
		queryKey: ["relatedReports", report.id, plate],
		enabled: isOnline && Boolean(plate),
		queryFn: () => api.reports.listRelatedReports({ plate, excludeId: report.id }),
	});

	return useMemo(() => {
		const related = findRelatedReports(report, reports);
		const cachedIds = related.earlierCases.map(({ id }) => id);
		const archivedCases = (data?.earlierCases ?? []).filter(({ id }) => !cachedIds.includes(id));
		return { ...related, earlierCases: [...related.earlierCases, ...archivedCases] };
	}, [report, reports, data]);
}
