import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

/**
 * Leaves after the render in which `isSaved` turns true, so that a DiscardGuard is off by then.
 * It goes back, unless `nextRoute`, a `{name, params}`, is to replace the screen.
 */
export function useLeaveAfterSave(nextRoute) {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const [isSaved, setIsSaved] = useState(false);

	const leaveScreen = useEffectEvent(() =>
		nextRoute ? navigation.replace(nextRoute.name, nextRoute.params) : navigation.goBack(),
	);
	// Both actions apply to the top screen, which after a slow save may be another one.
	useEffect(() => {
		if (isSaved && isFocused) leaveScreen();
	}, [isSaved, isFocused]);

	return { isSaved, markSaved: () => setIsSaved(true) };
}
