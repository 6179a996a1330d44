import { useMutation } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";
import { isStopWithdrawn } from "../../domain/operations";
import { unwatchStops } from "../../services/watchedStops";
import { useAction } from "../useAction";
import { useIdempotencyKey } from "../useIdempotencyKey";

export const SAVE_OPERATION_MUTATION_KEY = ["saveOperation"];

function listStopsWithdrawnBySave({ id, stops, updatedAt }) {
	return stops
		.filter((stop) => isStopWithdrawn(stop) && stop.state !== "held")
		.filter((stop) => stop.updatedAt === updatedAt)
		.map(({ reportId }) => ({ operationId: id, reportId }));
}

/**
 * Returns an action whose `run({id, version, ...changes})` updates an operation, or creates it when
 * `version` is absent. `options` are those of `useAction`.
 */
export function useSaveOperation(options) {
	const { api, store, sync } = useWorkspace();
	const getKey = useIdempotencyKey();

	function sendRequest(request) {
		const { id, ...changes } = request;
		return request.version === undefined
			? api.operations.createOperation(request, getKey(request))
			: api.operations.updateOperation(id, changes, getKey(request));
	}

	const { mutateAsync } = useMutation({
		mutationKey: SAVE_OPERATION_MUTATION_KEY,
		async mutationFn(request) {
			const operation = await sendRequest(request);
			await store.putOperation(operation);
			// The user needs no alert about a stop that they removed or cancelled themself.
			if (operation.version === request.version + 1) {
				await unwatchStops(store, listStopsWithdrawnBySave(operation));
			}
			return operation;
		},
		onSettled() {
			sync.requestSync();
		},
	});

	return useAction((request) => mutateAsync(request), options);
}
