import { getTimezoneCity, searchTimezones } from "./timezones";

const PARIS = { name: "Europe/Paris", country: "France", region: null };
const LOS_ANGELES = { name: "America/Los_Angeles", country: "United States", region: "Pacific" };
const TIMEZONES = [PARIS, LOS_ANGELES];

test("the city is the last part of the name, with spaces", () => {
	expect(getTimezoneCity("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});

test.each(["los angeles", "United States", "pacific"])("a search for %s matches", (query) => {
	expect(searchTimezones(TIMEZONES, query, PARIS.name)).toEqual([LOS_ANGELES]);
});

test("the selected time zone is listed first", () => {
	expect(searchTimezones(TIMEZONES, "", LOS_ANGELES.name)).toEqual([LOS_ANGELES, PARIS]);
});
