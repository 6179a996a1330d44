import { useMemo, useSyncExternalStore } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { buildOperationView } from "../../domain/operations";
import { isOperationOpen } from "../../domain/statuses";
import { useOutboxItems } from "../sync/useOutbox";

/** Returns the view of every operation on the phone, unordered. See `buildOperationView`. */
export function useOperations() {
	const { store } = useWorkspace();
	const operations = useSyncExternalStore(store.operations.subscribe, store.operations.listRecords);
	const reports = useSyncExternalStore(store.reports.subscribe, store.reports.listRecords);
	const outboxItems = useOutboxItems();

	return useMemo(() => {
		const reportsById = new Map(reports.map((report) => [report.id, report]));
		const getReport = (reportId) => reportsById.get(reportId) ?? null;
		return operations.map((operation) => buildOperationView(operation, outboxItems, getReport));
	}, [operations, outboxItems, reports]);
}

export function useOperation(operationId) {
	return useOperations().find(({ id }) => id === operationId) ?? null;
}

/** Returns the open operation whose route has the report, or null. */
export function useReportOperation(reportId) {
	const hasReport = (operation) =>
		isOperationOpen(operation) && operation.reportIds.includes(reportId);
	return useOperations().find(hasReport) ?? null;
}
