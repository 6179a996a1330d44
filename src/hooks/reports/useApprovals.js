import { useSyncExternalStore } from "react";

import { useSession, useWorkspace } from "../../context/SessionContext";
import { findDecisionBlocker, findHeldDuplicate, findNextCase } from "../../domain/approvals";

export function useHeldDuplicate(report) {
	const { reportViews } = useWorkspace();
	return useSyncExternalStore(reportViews.subscribe, () =>
		findHeldDuplicate(report, reportViews.listReports()),
	);
}

/** Returns `{approved, rejected}`: for each decision, the result of `findDecisionBlocker`. */
export function useDecisionBlockers(report) {
	const { user } = useSession();
	const heldDuplicate = useHeldDuplicate(report);
	const findBlocker = (decision) => findDecisionBlocker({ report, heldDuplicate, user, decision });
	return { approved: findBlocker("approved"), rejected: findBlocker("rejected") };
}

/** Returns a function that finds the case after a report, in the queue as it is at the call. */
export function useNextCaseFinder() {
	const { reportViews } = useWorkspace();
	const { user } = useSession();
	return (report) => findNextCase(report, reportViews.listReports(), user);
}
