import { useEffect, useMemo, useRef, useState } from "react";

import { preserveRows } from "../../../domain/reportList";

const IDLE_DELAY_MS = 1200;
const TOP_OFFSET = 8;

/**
 * Keeps rows from moving while the user touches the list or has scrolled it. Their content still
 * updates, and `addedCount` counts the matches that wait. New `criteria` apply at once.
 */
export function useStableRows({ matches, reports, criteria }) {
	const [snapshot, setSnapshot] = useState(null);
	const gestureRef = useRef({ isTouching: false, isAtTop: true, timer: null });
	if (snapshot && snapshot.criteria !== criteria) setSnapshot(null);

	useEffect(() => () => clearTimeout(gestureRef.current.timer), []);

	function updateGesture(changes) {
		const gesture = Object.assign(gestureRef.current, changes);
		clearTimeout(gesture.timer);
		if (gesture.isTouching || !gesture.isAtTop) {
			setSnapshot((current) => current ?? { criteria, matches });
		} else {
			gesture.timer = setTimeout(() => setSnapshot(null), IDLE_DELAY_MS);
		}
	}

	const beginTouch = () => updateGesture({ isTouching: true });
	const endTouch = () => updateGesture({ isTouching: false });
	const { rows, addedCount } = useMemo(
		() =>
			snapshot?.matches.length > 0 && snapshot.matches !== matches
				? preserveRows(snapshot.matches, matches, reports)
				: { rows: matches, addedCount: 0 },
		[snapshot, matches, reports],
	);

	return {
		rows,
		addedCount,
		showAddedRows: () => setSnapshot(null),
		// A drag cancels the touch, so the drag's own events take over.
		listProps: {
			onTouchStart: beginTouch,
			onTouchEnd: endTouch,
			onTouchCancel: endTouch,
			onScrollBeginDrag: beginTouch,
			onScrollEndDrag: endTouch,
			onScroll: (event) =>
				updateGesture({ isAtTop: event.nativeEvent.contentOffset.y <= TOP_OFFSET }),
		},
	};
}
