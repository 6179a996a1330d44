import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";

export function AwaitingAssignmentScreen() {
	return (
		<Screen header={null}>
			<EmptyState icon="hourglass-outline" title="Awaiting assignment" />
		</Screen>
	);
}
