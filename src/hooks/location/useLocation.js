import { useSyncExternalStore } from "react";

import { useServices } from "../../context/ServicesContext";
import { computeDistanceMetres } from "../../domain/geo";
import { formatDistance } from "../../messages/format";

/** Returns `{permission, position, requestPermission, getCurrentPosition}`. */
export function useLocation() {
	const { state, requestPermission, getCurrentPosition } = useServices().location;
	return {
		...useSyncExternalStore(state.subscribe, state.get),
		requestPermission,
		getCurrentPosition,
	};
}

/** Returns "240 m", or null without a position. Renders only when that text changes. */
export function useDistanceText(destination) {
	const { state } = useServices().location;
	return useSyncExternalStore(state.subscribe, () => {
		const { position } = state.get();
		return position && formatDistance(computeDistanceMetres(position, destination));
	});
}
