import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Asks before the screen is left while `hasUnsavedInput`; pass the result to `DiscardSheet`.
 * Call `allowLeaving` after a save, before navigating.
 */
export function useLeaveGuard(hasUnsavedInput) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState(null);
	const isLeavingAllowedRef = useRef(false);

	usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
		if (isLeavingAllowedRef.current) navigation.dispatch(action);
		else setBlockedAction(action);
	});

	return {
		isAsking: blockedAction !== null,
		allowLeaving() {
			isLeavingAllowedRef.current = true;
		},
		keepEditing: () => setBlockedAction(null),
		discardInput() {
			setBlockedAction(null);
			navigation.dispatch(blockedAction);
		},
	};
}
