/** An operation's `date` ("2027-01-12") and window ("08:00") are in the area's time zone. */
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const DEFAULT_WINDOW = { windowStart: "08:00", windowEnd: "12:00" };

function formatZonedClock(timeZone, now) {
	// @date-fns/tz needs Intl polyfills on Hermes; these options do not.
	const parts = new Intl.DateTimeFormat("en-GB", {
		timeZone,
		hourCycle: "h23",
		year: "numeric",
		month: "2-digit",
		day: "2-digit",
		hour: "2-digit",
		minute: "2-digit",
	}).formatToParts(now);
	const { year, month, day, hour, minute } = Object.fromEntries(
		parts.map(({ type, value }) => [type, value]),
	);
	return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the `{date, time}` in `timeZone`, or in the phone's zone if it does not know that name. */
export function getZonedClock(timeZone, now = new Date()) {
	try {
		return formatZonedClock(timeZone, now);
	} catch {
		// Hermes uses the phone's zone list, which can lack a recent name such as Europe/Kyiv.
		return { date: serializeDate(now), time: format(now, "HH:mm") };
	}
}

export function serializeDate(date) {
	return format(date, "yyyy-MM-dd");
}

export function getNextDate(date) {
	return serializeDate(addDays(parseISO(date), 1));
}

export function crossesMidnight({ windowStart, windowEnd }) {
	return windowEnd < windowStart;
}

export function hasWindowEnded(operation, clock) {
	const endDate = crossesMidnight(operation) ? getNextDate(operation.date) : operation.date;
	return `${endDate} ${operation.windowEnd}` <= `${clock.date} ${clock.time}`;
}

/** Returns the `date` and window that a new operation starts with: the next morning shift. */
export function getDefaultSchedule(clock) {
	const today = { date: clock.date, ...DEFAULT_WINDOW };
	return hasWindowEnded(today, clock) ? { ...today, date: getNextDate(clock.date) } : today;
}

export function sortBySchedule(operations) {
	const getKey = ({ date, windowStart, id }) => `${date} ${windowStart} ${id}`;
	return [...operations].sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
}
