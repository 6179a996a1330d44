import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

const QUERY_KEY = ["ownDeletionRequest"];

/** The query's data is null until the user has asked for deletion. */
export function useOwnDeletionRequest() {
	const { api } = useWorkspace();
	return useQuery({ queryKey: QUERY_KEY, queryFn: api.privacy.getOwnDeletionRequest });
}

/** The confirmation sheet shows the action's `error`. */
export function useRequestDeletion() {
	const { api } = useWorkspace();
	const queryClient = useQueryClient();

	async function requestDeletion() {
		queryClient.setQueryData(QUERY_KEY, await api.privacy.requestDeletion());
		// An admin's list of requests shows it too.
		queryClient.invalidateQueries();
	}

	return useAction(requestDeletion, { showsErrorToast: false });
}
