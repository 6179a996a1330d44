import { Button } from "../../components/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { useRestoreSession } from "../../hooks/account/useSignIn";

export function LoadFailedScreen() {
	const restoreSession = useRestoreSession();
	return (
		<Screen header={null}>
			<EmptyState
				icon="alert-circle-outline"
				tone="error"
				title="Couldn't open your data"
				message="Kerbline couldn't read this phone's storage. Nothing has been deleted."
			>
				<Button label="Retry" icon="refresh" onPress={restoreSession} />
			</EmptyState>
		</Screen>
	);
}
