import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

import { OPEN_STATUSES } from "./statuses";

/** A figure is a `count` with the archive `filter` that lists the reports behind it. */
export function createOpenFigure({ openCount }) {
	return { count: openCount, filter: { status: OPEN_STATUSES } };
}

export function createStatusFigure({ status, count }) {
	return { count, filter: { status: [status] } };
}

export function createAgeFigure({ createdFrom, createdTo, count }) {
	return { count, filter: { status: OPEN_STATUSES, createdFrom, createdTo } };
}

/** Returns the figures of consecutive `weeks`: `reported`, and one for each terminal status. */
export function createPeriodFigures(weeks) {
	const [start, end] = [weeks[0].startsAt, weeks.at(-1).endsAt];
	const sumCounts = (name) => weeks.reduce((sum, week) => sum + week[name], 0);
	const createOutcomeFigure = (status, countName) => ({
		count: sumCounts(countName),
		filter: { status: [status], endedFrom: start, endedTo: end },
	});
	return {
		reported: { count: sumCounts("reportedCount"), filter: { createdFrom: start, createdTo: end } },
		collected: createOutcomeFigure("collected", "collectedCount"),
		not_found: createOutcomeFigure("not_found", "notFoundCount"),
		closed_invalid: createOutcomeFigure("closed_invalid", "closedInvalidCount"),
	};
}

export function countOutcomes(week) {
	return week.collectedCount + week.notFoundCount + week.closedInvalidCount;
}

/** Returns the export's preset ranges, each `{startDate, endDate}` with both days included. */
export function createDateRanges(today) {
	const previousMonth = subMonths(today, 1);
	return {
		last30Days: { startDate: subDays(today, 29), endDate: today },
		thisMonth: { startDate: startOfMonth(today), endDate: today },
		lastMonth: { startDate: startOfMonth(previousMonth), endDate: endOfMonth(previousMonth) },
		thisYear: { startDate: startOfYear(today), endDate: today },
	};
}
