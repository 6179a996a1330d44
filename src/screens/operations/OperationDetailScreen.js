import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAnimatedRef } from "react-native-reanimated";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/layout/ListCard";
import { Screen } from "../../components/layout/Screen";
import { Section } from "../../components/layout/Section";
import { OutboxAlerts } from "../../components/sync/OutboxAlerts";
import { useStopReorder } from "../../hooks/operations/useStopReorder";
import { useEnqueue } from "../../hooks/sync/useOutbox";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { CREW_OFFLINE_MESSAGE, formatSchedule } from "../../messages/operations";
import { CancelOperationButton } from "./CancelOperationButton";
import { NextStopCard } from "./NextStopCard";
import { OperationGate } from "./OperationGate";
import { OperationInfo } from "./OperationInfo";
import { OperationSummary } from "./OperationSummary";
import { OutcomeButtons } from "./OutcomeButtons";
import { RouteMap } from "./RouteMap";
import { ShortestOrderButton } from "./ShortestOrderButton";
import { StopList } from "./StopList";
import { StopRow } from "./StopRow";
import { StopSheet } from "./StopSheet";

function CrewActions({ operation, nextStop }) {
	const navigation = useNavigation();
	const start = useEnqueue();
	const operationId = operation.id;

	if (!operation.isStarted) {
		return (
			<Button
				label="Start operation"
				icon="play"
				isLoading={start.isRunning}
				onPress={() => start.run({ type: "start", operationId })}
			/>
		);
	}
	const { reportId } = nextStop;
	return (
		<>
			<OutcomeButtons operationId={operationId} reportId={reportId} />
			<Button
				label="Could not collect"
				variant="text"
				isCompact
				onPress={() =>
					navigation.navigate("Outcome", { operationId, reportId, outcome: "collection_failed" })
				}
			/>
		</>
	);
}

function OperationDetail({ operation }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const scrollRef = useAnimatedRef();
	const { routeStops, pendingStops, isSaving, reorderStops } = useStopReorder(operation);
	const [chosenId, setChosenId] = useState(null);
	const [openedId, setOpenedId] = useState(null);

	const visitableStops = operation.isFinished ? [] : pendingStops.filter(({ report }) => report);
	const nextStop = visitableStops.find((stop) => stop.reportId === chosenId) ?? visitableStops[0];
	const otherStops = routeStops.filter((stop) => stop !== nextStop);
	const formerStops = operation.stops.filter(({ number }) => !number);
	const openedStop = [...routeStops, ...formerStops].find((stop) => stop.reportId === openedId);
	const openStop = (stop) => setOpenedId(stop.reportId);

	// The footer acts on the next stop, so a new one must be on screen.
	const nextReportId = nextStop?.reportId;
	useEffect(() => {
		scrollRef.current?.scrollTo({ y: 0 });
	}, [nextReportId, scrollRef]);

	function chooseOpenedStop() {
		setChosenId(openedId);
		setOpenedId(null);
	}

	function applyShortestOrder(reportIds) {
		setChosenId(null);
		reorderStops(reportIds);
	}

	return (
		<Screen
			ref={scrollRef}
			title={formatSchedule(operation)}
			offlineMessage={CREW_OFFLINE_MESSAGE}
			headerActions={
				!operation.isFinished && (
					<IconButton
						icon="create-outline"
						label="Edit operation"
						onPress={() => navigation.navigate("OperationForm", { operationId: operation.id })}
					/>
				)
			}
			footer={nextStop && <CrewActions operation={operation} nextStop={nextStop} />}
		>
			<RouteMap stops={routeStops} nextStop={nextStop} />
			{operation.isFinished && <OperationSummary operation={operation} />}
			{nextStop && (
				<NextStopCard
					operation={operation}
					stop={nextStop}
					onShowActions={() => openStop(nextStop)}
				/>
			)}
			<OutboxAlerts operationId={operation.id} />
			<OperationInfo operation={operation} />
			{otherStops.length > 0 && (
				<Section title={nextStop ? "Other stops" : "Stops"}>
					<StopList
						stops={otherStops}
						scrollRef={scrollRef}
						onPress={openStop}
						onReorder={isOnline && !isSaving ? reorderStops : undefined}
					/>
					{isOnline && <ShortestOrderButton stops={pendingStops} onReorder={applyShortestOrder} />}
				</Section>
			)}
			{formerStops.length > 0 && (
				<Section title="No longer on the route">
					<ListCard>
						{formerStops.map((stop) => (
							<StopRow key={stop.reportId} stop={stop} onPress={openStop} />
						))}
					</ListCard>
				</Section>
			)}
			{!operation.isFinished && <CancelOperationButton operation={operation} />}
			{openedStop && (
				<StopSheet
					operation={operation}
					stop={openedStop}
					isNext={openedStop === nextStop}
					movableIds={pendingStops.map(({ reportId }) => reportId)}
					onChoose={chooseOpenedStop}
					onReorder={reorderStops}
					onClose={() => setOpenedId(null)}
				/>
			)}
		</Screen>
	);
}

export function OperationDetailScreen({ route }) {
	const { operationId } = route.params;
	return (
		<OperationGate operationId={operationId}>
			{(operation) => <OperationDetail key={operationId} operation={operation} />}
		</OperationGate>
	);
}
