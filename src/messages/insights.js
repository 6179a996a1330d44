import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const DATE_RANGE_LABELS = {
	last30Days: "Last 30 days",
	thisMonth: "This month",
	lastMonth: "Last month",
	thisYear: "This year",
};

export function describeAgeBand({ minDays, maxDays }) {
	return maxDays === null ? `${minDays}+ days` : `${minDays}–${maxDays} days`;
}

/** Returns "4 Jan". */
export function formatWeekStart({ startDate }) {
	return format(parseISO(startDate), "d MMM");
}

/** Returns "4 Jan – 10 Jan". */
export function formatWeek(week) {
	return `${formatWeekStart(week)} – ${format(addDays(parseISO(week.startDate), 6), "d MMM")}`;
}
