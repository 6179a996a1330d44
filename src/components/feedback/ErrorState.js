import { getErrorMessage } from "../../messages/errors";
import { Button } from "../Button";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, title = "Couldn't load this", onRetry }) {
	const isOffline = error.code === "network_error";
	return (
		<EmptyState
			icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
			tone={isOffline ? "warning" : "error"}
			title={title}
			message={getErrorMessage(error)}
		>
			<Button label="Retry" icon="refresh" onPress={() => onRetry()} />
		</EmptyState>
	);
}
