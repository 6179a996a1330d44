import { useQuery } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";

/** Fetches the area with every vertex. The cached area may be simplified, so it is never edited. */
export function useExactArea() {
	const { api } = useWorkspace();
	return useQuery({
		queryKey: ["exactArea"],
		queryFn: () => api.area.getArea({ detail: "full" }),
		staleTime: Infinity,
		gcTime: 0,
	});
}
