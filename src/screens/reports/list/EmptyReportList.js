import { useNavigation } from "@react-navigation/native";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { SkeletonList } from "../../../components/feedback/SkeletonList";
import { useSession } from "../../../context/SessionContext";
import { FILTER_OPTIONS } from "../../../messages/reports";

const EMPTY_AREA_MESSAGES = {
	agent: "Residents' reports appear here as they arrive. Tap + to add a vehicle that you found.",
	approver: "Reports from residents and agents appear here as they arrive.",
	operator: "Vehicles appear here once they are approved for collection.",
	admin: "Invite your team and connect the public feed to get started.",
};

/** Says why the list has no rows. `archiveState` is the `state` of `useArchiveSearch`. */
export function EmptyReportList({ criteria: { query, filter }, archiveState, onClearCriteria }) {
	const navigation = useNavigation();
	const { user } = useSession();
	if (archiveState === "searching") return <SkeletonList rowCount={1} />;
	if (!query.trim() && filter === "all") {
		return (
			<EmptyState
				icon="car-outline"
				title="No reports in your area"
				message={EMPTY_AREA_MESSAGES[user.role]}
			>
				{user.role === "admin" && (
					<Button label="Set up your area" onPress={() => navigation.navigate("Admin")} />
				)}
			</EmptyState>
		);
	}
	const scope = filter === "all" ? "" : ` under ${FILTER_OPTIONS[filter].label}`;
	const source = ["offline", "failed"].includes(archiveState) ? " on this phone" : "";
	return (
		<EmptyState
			icon={query.trim() ? "search" : "filter"}
			tone="neutral"
			title="No matching reports"
			message={
				query.trim()
					? `Nothing${scope}${source} has “${query.trim()}” in its plate, street, reference, VIN or notes.`
					: `There is nothing${scope} at the moment.`
			}
		>
			<Button label="Show all reports" variant="secondary" onPress={onClearCriteria} />
		</EmptyState>
	);
}
