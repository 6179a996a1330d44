import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Goes back after the render in which `isSaved` turns true, so that a DiscardGuard is off by then. */
export function useLeaveAfterSave() {
	const navigation = useNavigation();
	const [isSaved, setIsSaved] = useState(false);

	useEffect(() => {
		if (isSaved) navigation.goBack();
	}, [isSaved, navigation]);

	return { isSaved, markSaved: () => setIsSaved(true) };
}
