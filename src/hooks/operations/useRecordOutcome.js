import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

/** Returns an action whose `run({outcome, photo, destination, reasonCode, note})` queues it. */
export function useRecordOutcome({ operationId, reportId }, options) {
	const { outbox } = useWorkspace();
	return useAction(
		({ photo, ...fields }) =>
			outbox.enqueue({
				type: "outcome",
				operationId,
				reportId,
				payload: { ...fields, photoId: photo?.id ?? null, occurredAt: new Date().toISOString() },
				files: photo ? [{ ...photo, kind: "photo", purpose: "collection" }] : [],
			}),
		options,
	);
}
