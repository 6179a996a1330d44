import { buildChoicePayload, extractChoiceValues, getDefaultChoice } from "./conflicts";

const OFFENCE = {
	type: "abandoned",
	motive: "Flat tyres",
	conditions: [],
	lat: 51.5,
	lng: -0.1,
	observedAt: "2027-01-12T08:30:00.000Z",
};

test.each([
	["only the user changed it", "Focus", "Fiesta", "mine"],
	["only the other agent changed it", "Fiesta", "Ka", "theirs"],
	["both changed it", "Focus", "Ka", "mine"],
])("the default choice for a field when %s", (_, mine, theirs, expected) => {
	const versions = { base: { model: "Fiesta" }, mine: { model: mine }, theirs: { model: theirs } };
	expect(getDefaultChoice("model", versions)).toBe(expected);
});

test("when both created the sheet, a field that the user left empty defaults to theirs", () => {
	const versions = {
		base: extractChoiceValues("sheet", null),
		mine: extractChoiceValues("sheet", { make: "Ford" }),
	};
	expect(getDefaultChoice("model", versions)).toBe("theirs");
});

test("two serialisations of one instant are the same value", () => {
	const serverOffence = { ...OFFENCE, observedAt: "2027-01-12T08:30:00Z" };
	expect(extractChoiceValues("offence", serverOffence)).toEqual(
		extractChoiceValues("offence", OFFENCE),
	);
});

test("buildChoicePayload restores an offence's lat and lng", () => {
	expect(buildChoicePayload(extractChoiceValues("offence", OFFENCE))).toEqual(OFFENCE);
});
