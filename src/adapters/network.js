import { addEventListener, configure } from "@react-native-community/netinfo";

export function createNetwork() {
	// By default NetInfo polls a Google URL to compute isInternetReachable, which is not used.
	configure({ reachabilityShouldRun: () => false });

	return {
		subscribe(listener) {
			let wasConnected;
			return addEventListener((state) => {
				// null means unknown; a request then determines whether the server is reachable.
				const isConnected = state.isConnected !== false;
				if (isConnected !== wasConnected) {
					wasConnected = isConnected;
					listener(isConnected);
				}
			});
		},
	};
}
