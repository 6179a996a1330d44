import { createDateRanges, createPeriodFigures } from "./insights";
import { serializeDate } from "./schedule";

test("createPeriodFigures sums the weeks and filters outcomes by their end", () => {
	const weeks = [
		{ startsAt: "2026-12-28T00:00:00Z", endsAt: "2027-01-04T00:00:00Z", collectedCount: 2 },
		{ startsAt: "2027-01-04T00:00:00Z", endsAt: "2027-01-11T00:00:00Z", collectedCount: 3 },
	];
	expect(createPeriodFigures(weeks).collected).toEqual({
		count: 5,
		filter: { status: ["collected"], endedFrom: weeks[0].startsAt, endedTo: weeks[1].endsAt },
	});
});

test.each([
	["last30Days", "2027-03-02", "2027-03-31"],
	["lastMonth", "2027-02-01", "2027-02-28"],
])("on 31 March, the range %s runs from %s to %s", (name, ...expectedDates) => {
	const { startDate, endDate } = createDateRanges(new Date(2027, 2, 31))[name];
	expect([startDate, endDate].map(serializeDate)).toEqual(expectedDates);
});
