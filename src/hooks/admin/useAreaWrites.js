import { useRef } from "react";

import { useServices } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

/** Returns an action whose `run(request)` creates the admin's area and opens it. */
export function useCreateArea() {
	const { session } = useServices();
	const { api } = useWorkspace();
	return useAction(
		async (request) => {
			try {
				await api.area.createArea(request);
			} catch (error) {
				// An earlier attempt created the area, and its response was lost.
				if (error.code !== "area_exists") throw error;
			}
			await session.refreshUser();
		},
		{ successMessage: "Your area is ready", showsErrorToast: false },
	);
}

/**
 * Returns an action whose `run(changes)` saves them on top of `initialArea`. After a version
 * conflict, the next run saves them on top of the server's current area.
 */
export function useUpdateArea(initialArea, { successMessage }) {
	const { api, store, sync } = useWorkspace();
	const baseAreaRef = useRef(initialArea);
	return useAction(
		async (changes) => {
			const { name, timezone, version } = baseAreaRef.current;
			try {
				baseAreaRef.current = await api.area.updateArea({ name, timezone, version, ...changes });
			} catch (error) {
				if (error.currentRecord) baseAreaRef.current = error.currentRecord;
				throw error;
			}
			await store.putArea(baseAreaRef.current);
			sync.requestSync();
		},
		{ successMessage, showsErrorToast: false },
	);
}

/** Returns an action whose `run(boundary)` has the result `{hiddenCount, blockingCount}`. */
export function usePreviewBoundary() {
	return useAction(useWorkspace().api.area.previewBoundary, { showsErrorToast: false });
}
