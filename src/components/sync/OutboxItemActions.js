import { useNavigation } from "@react-navigation/native";

import { isReportOpen } from "../../domain/statuses";
import { useDiscardItem, useRetryItem } from "../../hooks/sync/useOutboxActions";
import { describeDiscard, describeItem } from "../../messages/outbox";
import { Row } from "../layout/Row";
import { DiscardButton } from "./DiscardButton";
import { findEditRoute } from "./editRoutes";
import { ItemButton } from "./ItemButton";

/** A report that has ended never reopens, so an edit that its status refused stays refused. */
function canRetryItem({ state, operationId, lastError }, report) {
	if (state !== "failed") return false;
	const isEditOfEndedReport = !operationId && report && !isReportOpen(report);
	return !(isEditOfEndedReport && lastError.code === "invalid_status");
}

/** What the user can do with an outbox item. `report` is null when it is not on the phone. */
export function OutboxItemActions({ item, report }) {
	const navigation = useNavigation();
	const retry = useRetryItem();
	const discard = useDiscardItem();
	const subject = describeItem(item).label;
	const editRoute = item.state !== "conflict" && findEditRoute(item, report);

	return (
		<Row wraps>
			{item.state === "conflict" && (
				<ItemButton
					label="Choose what to keep"
					subject={subject}
					variant="primary"
					onPress={() => navigation.navigate("Conflict", { itemId: item.id })}
				/>
			)}
			{editRoute && (
				<ItemButton
					label="Edit"
					subject={subject}
					onPress={() => navigation.navigate(editRoute.name, editRoute.params)}
				/>
			)}
			{canRetryItem(item, report) && (
				<ItemButton
					label="Retry"
					subject={subject}
					isLoading={retry.isRunning}
					onPress={() => retry.run(item.id)}
				/>
			)}
			<DiscardButton
				id={item.id}
				subject={subject}
				title="Discard this change?"
				message={describeDiscard(item, report)}
				discard={discard}
			/>
		</Row>
	);
}
