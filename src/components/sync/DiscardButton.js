import { useState } from "react";

import { ConfirmSheet } from "../feedback/ConfirmSheet";
import { ItemButton } from "./ItemButton";

/** Runs the `discard` action with `id` once the user has confirmed. */
export function DiscardButton({ id, subject, title, message, discard }) {
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<>
			<ItemButton
				label="Discard"
				subject={subject}
				variant="destructiveText"
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmSheet
					title={title}
					message={message}
					confirmLabel="Discard"
					cancelLabel="Keep it"
					isDestructive
					isLoading={discard.isRunning}
					error={discard.error}
					onConfirm={() => discard.run(id)}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
