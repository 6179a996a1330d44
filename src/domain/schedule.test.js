import { getDefaultSchedule, getZonedClock, hasWindowEnded, sortBySchedule } from "./schedule";

const OVERNIGHT_OPERATION = { date: "2027-01-31", windowStart: "22:00", windowEnd: "02:00" };

test("the clock has the date of the area, not of UTC", () => {
	const clock = getZonedClock("Pacific/Auckland", new Date("2027-01-10T11:05:00Z"));

	expect(clock).toEqual({ date: "2027-01-11", time: "00:05" });
});

test("the clock uses the phone's time zone when the area's is unknown to it", () => {
	const clock = getZonedClock("Europe/Unknown", new Date(2027, 0, 10, 23, 5));

	expect(clock).toEqual({ date: "2027-01-10", time: "23:05" });
});

test("an overnight window is still open after midnight", () => {
	expect(hasWindowEnded(OVERNIGHT_OPERATION, { date: "2027-02-01", time: "01:59" })).toBe(false);
});

test("an overnight window ends on the next date", () => {
	expect(hasWindowEnded(OVERNIGHT_OPERATION, { date: "2027-02-01", time: "02:00" })).toBe(true);
});

test.each([
	["07:00", "2027-01-10"],
	["15:00", "2027-01-11"],
])("at %s a new operation defaults to %s", (time, expectedDate) => {
	expect(getDefaultSchedule({ date: "2027-01-10", time }).date).toBe(expectedDate);
});

test("operations sort by date, then by window", () => {
	const operations = [
		{ id: "a", date: "2027-01-11", windowStart: "06:00" },
		{ id: "b", date: "2027-01-10", windowStart: "14:00" },
		{ id: "c", date: "2027-01-10", windowStart: "08:00" },
	];

	expect(sortBySchedule(operations).map(({ id }) => id)).toEqual(["c", "b", "a"]);
});
