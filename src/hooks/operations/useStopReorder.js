import { useState } from "react";

import { applyPartialOrder, isStopPending } from "../../domain/operations";
import { OPERATION_ERROR_MESSAGES } from "../../messages/operations";
import { useSaveOperation } from "./useSaveOperation";

/** Returns the operation's stops in the order that is being saved, or otherwise the server's. */
export function useStopReorder(operation) {
	const save = useSaveOperation({ errorMessages: OPERATION_ERROR_MESSAGES });
	const [unsavedIds, setUnsavedIds] = useState(null);
	const reportIds = applyPartialOrder(operation.reportIds, unsavedIds ?? []);
	const routeStops = reportIds.map((reportId, index) => ({
		...operation.routeStops.find((stop) => stop.reportId === reportId),
		number: index + 1,
	}));

	/** `reorderedIds` may be a subset of the stops. */
	async function reorderStops(reorderedIds) {
		if (unsavedIds) return;
		const orderedIds = applyPartialOrder(reportIds, reorderedIds);
		setUnsavedIds(orderedIds);
		await save.run({ id: operation.id, version: operation.version, reportIds: orderedIds });
		setUnsavedIds(null);
	}

	return {
		routeStops,
		pendingStops: routeStops.filter(isStopPending),
		isSaving: unsavedIds !== null,
		reorderStops,
	};
}
