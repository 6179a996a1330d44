import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";
import { useQueryUpdater, useScreenQuery } from "../useScreenQuery";

const QUERY_KEY = ["feed"];
const HEALTH_POLL_INTERVAL_MS = 10000;

export function useFeed() {
	const { api } = useWorkspace();
	return useScreenQuery({
		queryKey: QUERY_KEY,
		queryFn: api.feed.getFeed,
		refetchInterval: ({ state }) => (state.data?.protocol ? HEALTH_POLL_INTERVAL_MS : false),
	});
}

function useFeedWrite(sendRequest, successMessage) {
	const updateQuery = useQueryUpdater(QUERY_KEY);
	return useAction(
		async (request) => {
			const feed = await sendRequest(request);
			updateQuery(() => feed);
		},
		{ successMessage, showsErrorToast: false },
	);
}

export function useSaveFeed() {
	return useFeedWrite(useWorkspace().api.feed.saveFeed, "Feed settings saved");
}

export function useDisconnectFeed() {
	return useFeedWrite(useWorkspace().api.feed.deleteFeed, "Feed disconnected");
}

/** Returns an action whose result is `{outcome, error}`. */
export function useTestFeedConnection() {
	return useAction(useWorkspace().api.feed.testConnection);
}
