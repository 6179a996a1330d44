import { useWorkspace } from "../../context/SessionContext";
import { upsertById } from "../../utils/objects";
import { useAction } from "../useAction";
import { useQueryUpdater, useScreenQuery } from "../useScreenQuery";

const QUERY_KEY = ["deletionRequests"];

export function useDeletionRequests() {
	const { api } = useWorkspace();
	return useScreenQuery({ queryKey: QUERY_KEY, queryFn: () => api.privacy.listDeletionRequests() });
}

export function useCompleteDeletionRequest(requestId) {
	const { api } = useWorkspace();
	const updateQuery = useQueryUpdater(QUERY_KEY);
	return useAction(
		async () => {
			const request = await api.privacy.completeDeletionRequest(requestId);
			updateQuery((requests) => upsertById(requests, request));
		},
		{ successMessage: "Account deleted", showsErrorToast: false },
	);
}
