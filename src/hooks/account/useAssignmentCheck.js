import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { useServices } from "../../context/ServicesContext";

const CHECK_INTERVAL_MS = 10000;

/** Reloads the user while the screen is focused. The navigator switches once they have an area. */
export function useAssignmentCheck() {
	const { session } = useServices();
	const query = useQuery({
		queryKey: ["assignmentCheck"],
		async queryFn() {
			await session.refreshUser();
			return new Date().toISOString();
		},
		enabled: useIsFocused(),
		refetchInterval: CHECK_INTERVAL_MS,
	});
	return {
		checkedAt: query.data,
		error: query.error,
		isChecking: query.isFetching,
		checkNow: () => query.refetch(),
	};
}
