import { ConfirmSheet } from "../feedback/ConfirmSheet";

/** The question of `useLeaveGuard`. */
export function DiscardSheet({ guard }) {
	if (!guard.isAsking) return null;
	return (
		<ConfirmSheet
			title="Discard your changes?"
			message="What you entered has not been saved."
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			isDestructive
			onConfirm={guard.discardInput}
			onClose={guard.keepEditing}
		/>
	);
}
