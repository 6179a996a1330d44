import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native-paper";

import { ActionMenu } from "../../../components/feedback/ActionMenu";
import { useShareCaseFile } from "../../../hooks/reports/useShareCaseFile";
import { useIsOnline } from "../../../hooks/sync/useSyncStatus";

export function ReportMenu({ report, actionNames }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const shareCaseFile = useShareCaseFile();
	const createOpenHandler = (routeName) => () =>
		navigation.navigate(routeName, { reportId: report.id });

	const actions = {
		viewUnsentChanges: {
			label: "Unsent changes",
			icon: "cloud-upload-outline",
			onPress: () => navigation.navigate("Sync"),
		},
		correctPosition: {
			label: "Correct position",
			icon: "location-outline",
			onPress: createOpenHandler("CorrectPosition"),
		},
		hold: {
			label: "Put on hold",
			icon: "pause-circle-outline",
			tone: "warning",
			onPress: createOpenHandler("HoldReport"),
		},
		withdrawApproval: {
			label: "Withdraw approval",
			icon: "arrow-undo-outline",
			tone: "error",
			onPress: createOpenHandler("WithdrawApproval"),
		},
		close: {
			label: "Close report",
			icon: "ban-outline",
			tone: "error",
			onPress: createOpenHandler("CloseReport"),
		},
		history: { label: "History", icon: "time-outline", onPress: createOpenHandler("History") },
		shareCaseFile: {
			label: "Share case file",
			icon: "share-outline",
			disabledReason: isOnline ? undefined : "Needs a connection",
			onPress: () => shareCaseFile.run(report),
		},
	};

	return (
		<>
			{shareCaseFile.isRunning && <ActivityIndicator aria-label="Preparing the case file" />}
			<ActionMenu
				title={`Report ${report.referenceNumber}`}
				actions={actionNames.map((name) => actions[name])}
			/>
		</>
	);
}
