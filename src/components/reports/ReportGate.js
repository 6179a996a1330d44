import { useNavigation } from "@react-navigation/native";

import { useReport } from "../../hooks/useReports";
import { Button } from "../Button";
import { EmptyState } from "../feedback/EmptyState";
import { Screen } from "../layout/Screen";

/** Renders `children(report)`, or a screen that says that the report has left the phone. */
export function ReportGate({ reportId, title, children }) {
	const navigation = useNavigation();
	const report = useReport(reportId);
	if (report) return children(report);
	return (
		<Screen title={title}>
			<EmptyState
				icon="eye-off-outline"
				tone="neutral"
				title="This report is no longer available"
				message="It has left your area or your role's list. Anything you saved is still under Sync in Settings."
			>
				<Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
			</EmptyState>
		</Screen>
	);
}
