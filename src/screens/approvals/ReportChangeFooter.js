import { useNavigation } from "@react-navigation/native";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { STATUS_OPTIONS } from "../../messages/options";

/** Replaces the decision's buttons while the evidence on screen is older than `report`. */
export function ReportChangeFooter({ report, onShowLatest }) {
	const navigation = useNavigation();
	if (report.status !== "submitted") {
		return (
			<>
				<Callout
					tone="warning"
					title="This report no longer needs a decision"
					message={`Its status is now ${STATUS_OPTIONS[report.status].label}.`}
				/>
				<Button label="Go back" onPress={() => navigation.goBack()} />
			</>
		);
	}
	return (
		<>
			<Callout
				tone="warning"
				title="This report has changed"
				message="Look at the latest details before you decide. Anything you typed is kept."
			/>
			<Button label="Show the latest details" icon="refresh" onPress={onShowLatest} />
		</>
	);
}
