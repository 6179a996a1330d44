import { useCallback, useMemo, useState } from "react";

import { FloatingActionButton } from "../../components/FloatingActionButton";
import { Screen } from "../../components/layout/Screen";
import { useSession } from "../../context/SessionContext";
import { useReportList } from "../../hooks/reports/useReportList";
import { useArea } from "../../hooks/useArea";
import { ReportListView } from "./list/ReportListView";
import { ReportMapView } from "./list/ReportMapView";
import { ReportsHeader } from "./list/ReportsHeader";
import { SortButton } from "./list/SortButton";

export function ReportsScreen({ navigation }) {
	const { user } = useSession();
	const area = useArea();
	const [view, setView] = useState("list");
	const [query, setQuery] = useState("");
	const [filter, setFilter] = useState("all");
	const [sort, setSort] = useState({ order: "newest" });
	const criteria = useMemo(() => ({ query, filter, sort }), [query, filter, sort]);
	const { reports, matches, filterCounts } = useReportList(criteria);
	// The map opens on the area, so the list's loading and error states stand until it is known.
	const showsMap = view === "map" && area !== null;

	const openReport = useCallback(
		(report) => navigation.navigate("ReportDetail", { reportId: report.id }),
		[navigation],
	);

	const clearCriteria = useCallback(() => {
		setQuery("");
		setFilter("all");
	}, []);

	const header = (
		<ReportsHeader
			view={view}
			onViewChange={setView}
			query={query}
			onQueryChange={setQuery}
			filter={filter}
			filterCounts={filterCounts}
			onFilterChange={setFilter}
			sortButton={!showsMap && <SortButton sort={sort} onChange={setSort} />}
		/>
	);
	const createButton = user.role === "agent" && (
		<FloatingActionButton label="New report" onPress={() => navigation.navigate("NewReport")} />
	);

	return (
		<Screen header={header} isScrollable={false}>
			{showsMap ? (
				<ReportMapView area={area} matches={matches} onOpen={openReport}>
					{createButton}
				</ReportMapView>
			) : (
				<>
					<ReportListView
						reports={reports}
						matches={matches}
						criteria={criteria}
						onOpen={openReport}
						onSortChange={setSort}
						onClearCriteria={clearCriteria}
					/>
					{createButton}
				</>
			)}
		</Screen>
	);
}
