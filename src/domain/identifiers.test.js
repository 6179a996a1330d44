import { isValidPlate, isValidVin, normalizePlate, normalizeVin } from "./identifiers";
import plateCases from "../../tests/fixtures/rules/plates.json";
import vinCases from "../../tests/fixtures/rules/vins.json";

const listValidCases = (cases) => cases.filter(({ isValid }) => isValid);

test.each(plateCases)("isValidPlate returns $isValid for '$input'", ({ input, isValid }) => {
	expect(isValidPlate(input)).toBe(isValid);
});

test.each(listValidCases(plateCases))(
	"normalizePlate turns '$input' into $expected",
	({ input, expected }) => {
		expect(normalizePlate(input)).toBe(expected);
	},
);

test.each(vinCases)("isValidVin returns $isValid for '$input'", ({ input, isValid }) => {
	expect(isValidVin(input)).toBe(isValid);
});

test.each(listValidCases(vinCases))(
	"normalizeVin turns '$input' into $expected",
	({ input, expected }) => {
		expect(normalizeVin(input)).toBe(expected);
	},
);
