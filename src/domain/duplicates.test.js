import plateKeyCases from "../../tests/fixtures/rules/plate-keys.json";
import { canLinkDuplicate, computePlateKey, findRelatedReports } from "./duplicates";

const DEGREES_PER_METRE = 1 / 111195;
const REPORT = { id: "own", status: "new", lat: 0, lng: 0, sheet: { plate: "KX09-RTV" } };

function createOtherReport(distanceMetres, fields) {
	return { id: "other", status: "new", lat: distanceMetres * DEGREES_PER_METRE, lng: 0, ...fields };
}

test.each(plateKeyCases)("the key of $plate is $expectedKey", ({ plate, expectedKey }) => {
	expect(computePlateKey(plate)).toBe(expectedKey);
});

test.each([
	[49, 1],
	[51, 0],
])("an open report at %s m gives %s nearby", (distanceMetres, expectedCount) => {
	const { nearby } = findRelatedReports(REPORT, [REPORT, createOtherReport(distanceMetres)]);

	expect(nearby).toHaveLength(expectedCount);
});

test("a nearby report with the same plate is listed once", () => {
	const other = createOtherReport(10, { sheet: { plate: "KX09RTV" } });

	expect(findRelatedReports(REPORT, [other])).toMatchObject({ samePlate: [other], nearby: [] });
});

test("an ended report with the same plate is an earlier case", () => {
	const other = createOtherReport(10, { status: "collected", sheet: REPORT.sheet });

	expect(findRelatedReports(REPORT, [other]).earlierCases).toEqual([other]);
});

test("a held report cannot be linked to a report without a hold", () => {
	expect(canLinkDuplicate({ ...REPORT, hold: {} }, createOtherReport(0))).toBe(false);
});
