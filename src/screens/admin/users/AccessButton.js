import { useState } from "react";

import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { useUpdateUser } from "../../../hooks/admin/useUsers";
import { useIsOnline } from "../../../hooks/sync/useSyncStatus";
import { USER_ERROR_MESSAGES } from "../../../messages/users";

const DEACTIVATION = {
	verb: "Deactivate",
	message:
		"The account is signed out and can't be used until an administrator reactivates it. Its cases are kept.",
	successMessage: "Account deactivated",
};

const REACTIVATION = {
	verb: "Reactivate",
	message: "They can sign in again with their existing password.",
	successMessage: "Account reactivated",
};

function AccessSheet({ user, onClose }) {
	// The user's state can change while the sheet is open, which must not reverse the question.
	const [isDeactivating] = useState(user.active);
	const { verb, message, successMessage } = isDeactivating ? DEACTIVATION : REACTIVATION;
	const update = useUpdateUser(user, { successMessage });

	async function changeAccess() {
		const { isSuccess } = await update.run({ active: !isDeactivating });
		if (isSuccess) onClose();
	}

	return (
		<ConfirmSheet
			title={`${verb} ${user.displayName}?`}
			message={message}
			confirmLabel={verb}
			isDestructive={isDeactivating}
			isLoading={update.isRunning}
			error={update.error}
			errorMessages={USER_ERROR_MESSAGES}
			onConfirm={changeAccess}
			onClose={onClose}
		/>
	);
}

/** Deactivates or reactivates `user`, after a confirmation. */
export function AccessButton({ user }) {
	const isOnline = useIsOnline();
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<>
			<Button
				label={user.active ? "Deactivate account" : "Reactivate account"}
				icon={user.active ? "person-remove-outline" : "person-add-outline"}
				variant={user.active ? "destructiveText" : "text"}
				isCompact
				isDisabled={!isOnline}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && <AccessSheet user={user} onClose={() => setIsConfirming(false)} />}
		</>
	);
}
