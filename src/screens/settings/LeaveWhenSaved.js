import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { DiscardGuard } from "../../components/forms/DiscardGuard";

/** Guards unsaved input. It goes back in an effect, so that the guard is inactive by then. */
export function LeaveWhenSaved({ isDirty, isSaved }) {
	const navigation = useNavigation();
	useEffect(() => {
		if (isSaved) navigation.goBack();
	}, [isSaved, navigation]);
	return <DiscardGuard isActive={isDirty && !isSaved} />;
}
