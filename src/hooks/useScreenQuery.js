import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useWorkspace } from "../context/SessionContext";

/** A query that is fetched again when its screen gains focus, and after each sync while it has it. */
export function useScreenQuery(options) {
	const { store } = useWorkspace();
	const isFocused = useIsFocused();
	const query = useQuery({ ...options, subscribed: isFocused });
	const { refetch } = query;

	useEffect(() => {
		if (isFocused) return store.singletons.subscribe(() => refetch({ cancelRefetch: false }));
	}, [isFocused, refetch, store]);

	return query;
}

/** Returns a function that applies a save's response to a query's data, then fetches it again. */
export function useQueryUpdater(queryKey) {
	const queryClient = useQueryClient();
	return function updateQuery(getData) {
		queryClient.setQueryData(queryKey, (data) => data && getData(data));
		queryClient.invalidateQueries({ queryKey });
	};
}
