import { useRef } from "react";

const TAP_TOLERANCE = 4;

function getPinchDistance({ touches }) {
	return touches?.length === 2
		? Math.hypot(touches[0].pageX - touches[1].pageX, touches[0].pageY - touches[1].pageY)
		: null;
}

/** Returns responder props. `onMove` receives the change since its last call: `{dx, dy, scale}`. */
export function useDragResponder({ onMove, onEnd, onTap }) {
	const gesture = useRef(null);

	return {
		onStartShouldSetResponder: () => true,
		onResponderTerminationRequest: () => false,
		onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
			gesture.current = { pageX, pageY, tapPoint: { x: locationX, y: locationY } };
		},
		onResponderMove({ nativeEvent }) {
			const { pageX, pageY } = nativeEvent;
			const previous = gesture.current;
			const [dx, dy] = [pageX - previous.pageX, pageY - previous.pageY];
			if (previous.tapPoint && Math.hypot(dx, dy) < TAP_TOLERANCE) {
				return;
			}
			const distance = getPinchDistance(nativeEvent);
			gesture.current = { pageX, pageY, distance };
			const isPinch = distance || previous.distance;
			const scale = distance && previous.distance ? distance / previous.distance : 1;
			onMove(isPinch ? { dx: 0, dy: 0, scale } : { dx, dy, scale });
		},
		onResponderRelease() {
			const { tapPoint } = gesture.current;
			return tapPoint ? onTap?.(tapPoint) : onEnd();
		},
	};
}
