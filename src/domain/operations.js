import { isOperationOpen } from "./statuses";

export const MAX_STOP_COUNT = 30;

const RECENT_TRUCK_COUNT = 4;
const WITHDRAWN_STOP_STATES = ["held", "removed", "cancelled"];

export function isStopPending(stop) {
	return stop.state === "pending";
}

/** Whether the stop was taken from the crew, who must now leave the vehicle where it is. */
export function isStopWithdrawn(stop) {
	return WITHDRAWN_STOP_STATES.includes(stop.state);
}

export function isSchedulable(report) {
	return report?.status === "approved" && !report.hold;
}

export function findStop(operation, reportId) {
	return operation.stops.find((stop) => stop.reportId === reportId) ?? null;
}

/** An outcome's response updates the report; the operation follows with the next delta. */
function findAcknowledgedOutcome(stop, report) {
	if (!report || Date.parse(report.updatedAt) <= Date.parse(stop.updatedAt)) return null;
	if (report.status === "collected" || report.status === "not_found") return report.status;
	return isSchedulable(report) && report.collectionFailure ? "collection_failed" : null;
}

function buildStopView(stop, report, queuedOutcome) {
	// The server accepts a collection in any stop state, and other outcomes only while pending.
	if (queuedOutcome && (isStopPending(stop) || queuedOutcome === "collected")) {
		return { ...stop, report, state: queuedOutcome, isQueued: true };
	}
	const acknowledgedOutcome = isStopPending(stop) ? findAcknowledgedOutcome(stop, report) : null;
	return { ...stop, report, state: acknowledgedOutcome ?? stop.state, isQueued: false };
}

/** Returns where the operation's latest collection, sent or queued, took its vehicle, or "". */
function findLastDestination(stops, outcomeItems) {
	const sentCollections = stops
		.filter(({ state, isQueued }) => state === "collected" && !isQueued)
		.map(({ report }) => report?.collection);
	const collections = [...sentCollections, ...outcomeItems.map(({ payload }) => payload)]
		.filter((collection) => collection?.destination)
		.sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
	return collections.at(-1)?.destination ?? "";
}

/**
 * Returns the operation as the crew sees it, with the queued start and outcomes applied.
 * Each stop gains its `report` (null if it has left the phone), `isQueued`, and its `number` on the
 * route (null for a former stop). `status` stays the server's.
 */
export function buildOperationView(operation, outboxItems, getReport) {
	const items = outboxItems.filter(
		(item) => item.operationId === operation.id && item.state === "pending",
	);
	const outcomeItems = items.filter(({ type }) => type === "outcome");
	const outcomesByReportId = new Map(
		outcomeItems.map(({ reportId, payload }) => [reportId, payload.outcome]),
	);
	const stops = operation.stops.map((stop) => ({
		...buildStopView(stop, getReport(stop.reportId), outcomesByReportId.get(stop.reportId)),
		number: operation.reportIds.indexOf(stop.reportId) + 1 || null,
	}));
	const routeStops = stops.filter(({ number }) => number).sort((a, b) => a.number - b.number);
	const pendingStops = routeStops.filter(isStopPending);
	return {
		...operation,
		stops,
		routeStops,
		pendingStops,
		queuedCount: items.length,
		lastDestination: findLastDestination(stops, outcomeItems),
		isStarted: operation.status !== "planned" || items.some(({ type }) => type === "start"),
		isFinished: !isOperationOpen(operation) || pendingStops.length === 0,
	};
}

/** Returns `ids` with the members of `reorderedIds` in that order; the others keep their index. */
export function applyPartialOrder(ids, reorderedIds) {
	const remainingIds = reorderedIds.filter((id) => ids.includes(id));
	return ids.map((id) => (reorderedIds.includes(id) ? remainingIds.shift() : id));
}

/** Returns `ids` with `id` moved by `offset` positions. */
export function moveId(ids, id, offset) {
	const otherIds = ids.filter((otherId) => otherId !== id);
	const index = ids.indexOf(id) + offset;
	return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}

/** Returns what the form of `operation`, null for a new one, can choose from, the oldest first. */
export function listCandidates(reports, operation) {
	const pendingIds = operation?.pendingStops.map(({ reportId }) => reportId) ?? [];
	return reports
		.filter((report) => isSchedulable(report) || pendingIds.includes(report.id))
		.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Returns `reportIds` followed by as many new `addedIds` as an operation has room for. */
export function appendReportIds(reportIds, addedIds) {
	return [...new Set([...reportIds, ...addedIds])].slice(0, MAX_STOP_COUNT);
}

/** Returns the distinct truck labels of `operations`, the most recently changed first. */
export function listRecentTrucks(operations) {
	const truckLabels = [...operations]
		.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
		.map(({ truckLabel }) => truckLabel);
	return [...new Set(truckLabels)].slice(0, RECENT_TRUCK_COUNT);
}

/** Returns a stop for each of a form's `reportIds`. One that cannot be saved is "unavailable". */
export function buildDraftStops(reportIds, operation, reports) {
	return reportIds.map((reportId, index) => {
		const report = reports.find(({ id }) => id === reportId) ?? null;
		const routeStop = operation?.routeStops.find((stop) => stop.reportId === reportId);
		const state = routeStop?.state ?? (isSchedulable(report) ? "pending" : "unavailable");
		return { reportId, report, state, number: index + 1, isQueued: routeStop?.isQueued ?? false };
	});
}
