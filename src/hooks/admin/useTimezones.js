import { useQuery } from "@tanstack/react-query";

import { useWorkspace } from "../../context/SessionContext";

/** The list comes from the server, because Hermes has no `Intl.supportedValuesOf`. */
export function useTimezones() {
	const { api } = useWorkspace();
	return useQuery({
		queryKey: ["timezones"],
		queryFn: api.area.listTimezones,
		staleTime: Infinity,
	});
}
