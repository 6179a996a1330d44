import { useState } from "react";

import { useSignOut } from "../../hooks/account/useSignOut";
import { useUnsentWork } from "../../hooks/account/useUnsentWork";
import { describeUnsentWork } from "../../messages/account";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ModalSheet } from "../feedback/ModalSheet";
import { SignOutChoices } from "./SignOutChoices";

/** Every step is in one ModalSheet, because iOS cannot present a modal while another dismisses. */
export function SignOutSheet({ onClose }) {
	const work = useUnsentWork();
	const flow = useSignOut();
	const [isDiscarding, setIsDiscarding] = useState(false);
	const signOutAndErase = () => flow.signOut({ keepsEdits: false });

	if (!work.hasUnsentWork) {
		return (
			<ModalSheet title="Sign out?" onClose={onClose}>
				<AppText color="textSecondary">
					Nothing is waiting to be sent. Cases are removed from this phone, and you need a
					connection to sign in again.
				</AppText>
				<Button label="Sign out now" isLoading={flow.isSyncing} onPress={signOutAndErase} />
				<Button label="Cancel" variant="secondary" onPress={onClose} />
			</ModalSheet>
		);
	}
	if (isDiscarding) {
		return (
			<ModalSheet title="Discard your work?" onClose={onClose}>
				<AppText color="textSecondary">
					This deletes {describeUnsentWork(work)}, with any photos not yet sent. It can&apos;t be
					undone.
				</AppText>
				<Button label="Discard and sign out" variant="destructive" onPress={signOutAndErase} />
				<Button label="Go back" variant="secondary" onPress={() => setIsDiscarding(false)} />
			</ModalSheet>
		);
	}
	return (
		<ModalSheet title="Before you sign out" onClose={onClose}>
			<SignOutChoices flow={flow} onDiscard={() => setIsDiscarding(true)} />
			<Button label="Stay signed in" variant="secondary" onPress={onClose} />
		</ModalSheet>
	);
}
