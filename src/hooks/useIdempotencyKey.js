import isEqual from "fast-deep-equal";
import { useRef } from "react";

import { useAdapters } from "../context/ServicesContext";

/**
 * For writes that need a connection. Returns `getKey(request)`, which gives the same key while
 * `request` is unchanged, so a second tap after a lost response does not write twice.
 */
export function useIdempotencyKey() {
	const { createId } = useAdapters();
	const lastRef = useRef(null);

	return function getKey(request) {
		if (!lastRef.current || !isEqual(lastRef.current.request, request)) {
			lastRef.current = { request, key: createId() };
		}
		return lastRef.current.key;
	};
}
