import { findStop, isStopPending, isStopWithdrawn } from "./operations";

/**
 * A stop that this phone has shown as pending. It keeps the vehicle's plate and address, because a
 * report whose approval is withdrawn leaves the operator's phone.
 * @typedef {{operationId: string, reportId: string, plate: ?string, address: ?string}} WatchedStop
 */

export function isSameStop(stop, otherStop) {
	return stop.operationId === otherStop.operationId && stop.reportId === otherStop.reportId;
}

function findWatchedStop(operations, { operationId, reportId }) {
	const operation = operations.find(({ id }) => id === operationId);
	return { operation, stop: operation && findStop(operation, reportId) };
}

/** Returns the pending stops, and the watched ones whose withdrawal is not yet acknowledged. */
export function refreshWatchedStops(watchedStops, operations, getReport) {
	const withdrawnStops = watchedStops.filter((watchedStop) => {
		const { stop } = findWatchedStop(operations, watchedStop);
		return stop && isStopWithdrawn(stop);
	});
	const pendingStops = operations.flatMap(({ id: operationId, stops }) =>
		stops.filter(isStopPending).map(({ reportId }) => {
			const report = getReport(reportId);
			const plate = report?.sheet?.plate ?? null;
			return { operationId, reportId, plate, address: report?.address ?? null };
		}),
	);
	return [...withdrawnStops, ...pendingStops];
}

/** Returns each watched stop that has been withdrawn, with its `operation` view and its `stop`. */
export function listStopAlerts(watchedStops, operationViews) {
	return watchedStops
		.map((watchedStop) => ({ ...watchedStop, ...findWatchedStop(operationViews, watchedStop) }))
		.filter(({ stop }) => stop && isStopWithdrawn(stop) && stop.report?.status !== "collected");
}
