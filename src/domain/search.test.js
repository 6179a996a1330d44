import { searchReports } from "./search";

const REPORT = {
	referenceNumber: "2027-0142",
	address: "3 Rue de l’Église",
	sheet: { plate: "TÜ-AB-123", vin: "WF0AXXGAJA", notes: "Rear plate ends in 7QZ" },
};

test.each(["tu ab123", "RUE DE L'EGLISE", "20270142", "axxg", "7qz"])("%s matches", (query) => {
	expect(searchReports([REPORT], query)).toEqual([REPORT]);
});

test("a match does not span two fields", () => {
	expect(searchReports([REPORT], "123 WF0")).toEqual([]);
});

test("a report without a sheet matches by address", () => {
	expect(searchReports([{ ...REPORT, sheet: null }], "eglise")).toHaveLength(1);
});

test("a query of only separators filters nothing", () => {
	expect(searchReports([REPORT], " - ")).toEqual([REPORT]);
});
