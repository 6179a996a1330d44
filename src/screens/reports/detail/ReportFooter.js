import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { Row } from "../../../components/layout/Row";
import { isItemStopped } from "../../../domain/unsentWork";
import { useReportOutboxItems } from "../../../hooks/sync/useOutbox";
import { describeQueuedChange } from "../../../messages/reports";
import { DecisionButtons } from "../../approvals/DecisionButtons";
import { OperatorActions } from "../../operations/OperatorActions";
import { SubmitButton } from "./SubmitButton";

/** `primary` and `secondary` are action names. A `queuedChange` takes the place of both. */
export function ReportFooter({ report, primary, secondary, queuedChange }) {
	const navigation = useNavigation();
	const hasStoppedItem = useReportOutboxItems(report.id).some(isItemStopped);
	const openScreen = (routeName) => navigation.navigate(routeName, { reportId: report.id });

	if (queuedChange) {
		return (
			<Callout
				tone="warning"
				icon="cloud-upload-outline"
				title="Waiting to send"
				message={describeQueuedChange(queuedChange, hasStoppedItem)}
			/>
		);
	}
	if (primary === "submit") {
		return (
			<Row wraps style={styles.row}>
				<Button
					label="Close"
					aria-label="Close report"
					variant="secondary"
					onPress={() => openScreen("CloseReport")}
					style={styles.secondary}
				/>
				<SubmitButton report={report} style={styles.primary} />
			</Row>
		);
	}
	return (
		<>
			{primary === "decide" && <DecisionButtons report={report} />}
			{primary === "operate" && <OperatorActions report={report} />}
			{[primary, secondary].includes("releaseHold") && (
				<Button
					label="Release hold"
					variant={primary === "releaseHold" ? "primary" : "text"}
					isCompact={primary !== "releaseHold"}
					onPress={() => openScreen("ReleaseHold")}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { alignItems: "stretch" },
	secondary: { flexGrow: 1 },
	primary: { flexGrow: 4 },
});
