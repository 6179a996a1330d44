import { useState } from "react";

import { Intro } from "../../components/account/Intro";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { OnlineButton } from "../../components/feedback/OnlineButton";
import { QueryContent } from "../../components/feedback/QueryContent";
import { Screen } from "../../components/layout/Screen";
import { useSession } from "../../context/SessionContext";
import {
	useOwnDeletionRequest,
	useRequestDeletion,
} from "../../hooks/account/useOwnDeletionRequest";
import { ACCOUNT_ERROR_MESSAGES, describeDeletionDeadline } from "../../messages/account";
import { DeletionScope } from "./DeletionScope";

const INTRO = {
	icon: "trash-outline",
	tone: "error",
	title: "Delete your account",
	message: "It's done within 30 days of your request. You can keep working until then.",
};

function createRequestedIntro(request) {
	return {
		icon: "hourglass-outline",
		tone: "warning",
		title: "Deletion requested",
		message: `${describeDeletionDeadline(request)}. You can keep working until it's done, which may be sooner.`,
	};
}

function DeletionConfirmation({ onClose }) {
	const { user } = useSession();
	const requestDeletion = useRequestDeletion();

	async function confirmDeletion() {
		if ((await requestDeletion.run()).isSuccess) onClose();
	}

	return (
		<ConfirmSheet
			title="Request deletion?"
			message={`The account ${user.email} will be deleted. The request can't be withdrawn.`}
			confirmLabel="Delete my account"
			isDestructive
			isLoading={requestDeletion.isRunning}
			error={requestDeletion.error}
			errorMessages={ACCOUNT_ERROR_MESSAGES}
			onConfirm={confirmDeletion}
			onClose={onClose}
		/>
	);
}

export function DeleteAccountScreen() {
	const query = useOwnDeletionRequest();
	const [isConfirming, setIsConfirming] = useState(false);
	const footer = query.data === null && (
		<OnlineButton
			label="Request deletion"
			variant="destructive"
			offlineReason="This needs a connection."
			onPress={() => setIsConfirming(true)}
		/>
	);

	return (
		<Screen title="Delete my data" footer={footer} offlineMessage="Offline">
			<QueryContent query={query}>
				{(request) => (
					<>
						<Intro {...(request ? createRequestedIntro(request) : INTRO)} />
						<DeletionScope />
					</>
				)}
			</QueryContent>
			{isConfirming && <DeletionConfirmation onClose={() => setIsConfirming(false)} />}
		</Screen>
	);
}
