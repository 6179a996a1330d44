import { useSession } from "../../context/SessionContext";
import { getAvailableActions } from "../../domain/actions";
import { useReportOutboxItems } from "../sync/useOutbox";

/** Returns, by action name, whether the user can do it to `report` now. */
export function useAvailableActions(report) {
	const { user } = useSession();
	return getAvailableActions(report, user.role, useReportOutboxItems(report.id));
}
