import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { isItemStopped } from "../../domain/unsentWork";
import { useReport } from "../../hooks/reports/useReports";
import { useOutboxItems } from "../../hooks/sync/useOutbox";
import { describeItem, describeRefusal, identifyItemVehicle } from "../../messages/outbox";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { Card } from "../layout/Card";
import { Row } from "../layout/Row";
import { OutboxItemActions } from "./OutboxItemActions";

/** Opens each conflict that arrives after mounting once, as soon as the screen is focused. */
function useConflictPrompt(conflictIds) {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const knownIdsRef = useRef(conflictIds);

	useEffect(() => {
		const itemId = conflictIds.find((id) => !knownIdsRef.current.includes(id));
		if (!isFocused || !itemId || !navigation.isFocused()) return;
		knownIdsRef.current = [...knownIdsRef.current, itemId];
		navigation.navigate("Conflict", { itemId });
	}, [conflictIds, isFocused, navigation]);
}

function OutboxAlert({ item, namesVehicle }) {
	const report = useReport(item.reportId);
	const { label } = describeItem(item);
	const isConflict = item.state === "conflict";
	const tone = isConflict ? "warning" : "error";
	const vehicle = namesVehicle && identifyItemVehicle(item, report);

	return (
		<Card role="alert">
			<Row gap="md" style={styles.summary}>
				<IconTile icon={isConflict ? "git-compare-outline" : "alert-circle"} tone={tone} />
				<View style={styles.text}>
					<AppText variant="rowTitle" tone={tone}>
						{isConflict ? `${label} needs your choice` : `${label} was not accepted`}
					</AppText>
					{vehicle ? <AppText variant="secondaryStrong">{vehicle}</AppText> : null}
					<AppText variant="secondary" color="textSecondary">
						{isConflict
							? "A colleague saved it too. Your version is kept on this phone."
							: describeRefusal(item, report)}
					</AppText>
				</View>
			</Row>
			<OutboxItemActions item={item} report={report} />
		</Card>
	);
}

/** The stopped outbox items of a report or of an operation, each with its reason and actions. */
export function OutboxAlerts({ reportId, operationId }) {
	const items = useOutboxItems().filter(
		(item) =>
			isItemStopped(item) &&
			(reportId ? item.reportId === reportId : item.operationId === operationId),
	);
	useConflictPrompt(items.filter(({ state }) => state === "conflict").map(({ id }) => id));

	return items.map((item) => <OutboxAlert key={item.id} item={item} namesVehicle={!reportId} />);
}

const styles = StyleSheet.create({
	summary: { alignItems: "flex-start" },
	text: { flex: 1, gap: 2 },
});
