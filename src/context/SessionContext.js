import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";

import { useAdapters, useServices } from "./ServicesContext";

const SessionContext = createContext(null);

// Queries and mutations are for data that needs a connection. They fail at once, with a message.
const QUERY_OPTIONS = {
	queries: { networkMode: "always", retry: false, refetchOnReconnect: true, gcTime: Infinity },
	mutations: { networkMode: "always", gcTime: Infinity },
};

function QueryProvider({ children }) {
	const { network } = useAdapters();
	const [client] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
	useEffect(() => () => client.clear(), [client]);
	useEffect(
		() => network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
		[network],
	);
	return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Differs for each session, also when the same user begins another by resetting their password. */
function useSessionIndex(workspace) {
	const [current, setCurrent] = useState({ workspace, index: 0 });
	if (current.workspace !== workspace) setCurrent({ workspace, index: current.index + 1 });
	return current.index;
}

export function SessionProvider({ children }) {
	const { session } = useServices();
	const state = useSyncExternalStore(session.state.subscribe, session.state.get);
	const sessionIndex = useSessionIndex(state.workspace);
	const { role, areaId } = state.user ?? {};

	// The key remounts every screen and empties the query cache when the user's access changes.
	return (
		<SessionContext value={state}>
			<QueryProvider key={`${sessionIndex}:${role}:${areaId}`}>{children}</QueryProvider>
		</SessionContext>
	);
}

/** Returns `{status, user, workspace, endReason}`. */
export function useSession() {
	return useContext(SessionContext);
}

/** The signed-in user's services. For hooks; screens use those hooks. */
export function useWorkspace() {
	return useSession().workspace;
}
