import { getErrorMessage } from "../../messages/errors";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Callout } from "./Callout";
import { ModalSheet } from "./ModalSheet";

/** Asks before an irreversible action. It shows `error` above its buttons. */
export function ConfirmSheet({
	title,
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	isDestructive,
	isLoading,
	error,
	errorMessages,
	onConfirm,
	onClose,
	children,
}) {
	return (
		<ModalSheet title={title} onClose={onClose}>
			{message ? <AppText color="textSecondary">{message}</AppText> : null}
			{children}
			{error && <Callout tone="error" message={getErrorMessage(error, errorMessages)} />}
			<Button
				label={confirmLabel}
				variant={isDestructive ? "destructive" : "primary"}
				isLoading={isLoading}
				onPress={() => onConfirm()}
			/>
			<Button label={cancelLabel} variant="secondary" onPress={onClose} />
		</ModalSheet>
	);
}
