import { sortByDistance } from "./geo";
import { isDueForRecheck } from "./notice";
import { isRejected, OPERATOR_STATUSES, REPORT_STATUSES } from "./statuses";

/** A filter is a report status or one of these. */
const FILTER_PREDICATES = {
	all: () => true,
	rejected: isRejected,
	recheck: (report) => Boolean(report.notice) && isDueForRecheck(report),
	hold: (report) => Boolean(report.hold),
};

// Reports that wait for an agent to return to them.
const FOLLOW_UP_FILTERS = ["rejected", "recheck"];

/** Returns the filters that `role` can choose, in display order. */
export function listFilters(role) {
	if (role === "operator") return ["all", ...OPERATOR_STATUSES, "hold"];
	const [firstStatus, ...laterStatuses] = REPORT_STATUSES;
	return ["all", firstStatus, ...FOLLOW_UP_FILTERS, ...laterStatuses, "hold"];
}

export function filterReports(reports, filter) {
	return reports.filter(FILTER_PREDICATES[filter] ?? (({ status }) => status === filter));
}

/** Returns `{filter, count}` for each of `filters`. One pass counts all of the statuses. */
export function countByFilter(reports, filters) {
	const statusCounts = new Map();
	for (const { status } of reports) statusCounts.set(status, (statusCounts.get(status) ?? 0) + 1);
	const countMatches = (filter) =>
		filter in FILTER_PREDICATES
			? filterReports(reports, filter).length
			: (statusCounts.get(filter) ?? 0);
	return filters.map((filter) => ({ filter, count: countMatches(filter) }));
}

/** Leaves out each follow-up filter that none of `reports` matches, unless it is `selectedFilter`. */
export function omitEmptyFollowUps(filters, reports, selectedFilter) {
	return filters.filter(
		(filter) =>
			!FOLLOW_UP_FILTERS.includes(filter) ||
			filter === selectedFilter ||
			reports.some(FILTER_PREDICATES[filter]),
	);
}

/** `sort` is `{order: "newest" | "oldest"}` or `{order: "nearest", origin}`. */
export function sortReports(reports, { order, origin }) {
	if (order === "nearest") return sortByDistance(reports, origin);
	const direction = order === "oldest" ? 1 : -1;
	return reports
		.map((report) => ({ report, time: Date.parse(report.createdAt) }))
		.sort((a, b) => direction * (a.time - b.time))
		.map(({ report }) => report);
}

/**
 * Returns the current copies of `shownReports` in the same order, and the number of `matches` that
 * are not among them. A shown report keeps its row for as long as it is in `allReports`.
 */
export function preserveRows(shownReports, matches, allReports) {
	const reportsById = new Map(allReports.map((report) => [report.id, report]));
	const shownIds = new Set(shownReports.map(({ id }) => id));
	return {
		rows: shownReports.map(({ id }) => reportsById.get(id)).filter(Boolean),
		addedCount: matches.filter(({ id }) => !shownIds.has(id)).length,
	};
}
