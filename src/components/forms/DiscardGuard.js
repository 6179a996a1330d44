import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmSheet } from "../feedback/ConfirmSheet";

/** While `isActive`, asks before the user leaves a screen whose input has no draft. */
export function DiscardGuard({ isActive }) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState(null);
	usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
	if (!blockedAction) return null;

	function discardInput() {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	}

	return (
		<ConfirmSheet
			title="Discard what you entered?"
			message="It hasn't been saved."
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			isDestructive
			onConfirm={discardInput}
			onClose={() => setBlockedAction(null)}
		/>
	);
}
