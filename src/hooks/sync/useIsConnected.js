import { useEffect, useState } from "react";

import { useAdapters } from "../../context/ServicesContext";

/** Whether the phone has a network. Unlike `useIsOnline`, it needs no signed-in user. */
export function useIsConnected() {
	const { network } = useAdapters();
	const [isConnected, setIsConnected] = useState(true);
	useEffect(() => network.subscribe(setIsConnected), [network]);
	return isConnected;
}
